import { CameraView, useCameraPermissions, type CameraViewProps } from 'expo-camera';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { AppState, Linking, Platform, StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useWords';
import { inBackground } from '../../utils/in-background';
import { Button, IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { COLUMN } from '../ui/Screen';
import { Text } from '../ui/Text';

const IS_NATIVE = Platform.OS !== 'web';

interface Props extends CameraViewProps {
  hint: string;
  cameraRef?: Ref<CameraView>;
}

export function Viewfinder({ hint, cameraRef, children, ...cameraProps }: Props): ReactNode {
  const t = useT();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (!IS_NATIVE) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') inBackground(refreshPermission());
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return null;
  if (!permission.granted || hasMountError) {
    return (
      <View className={`${COLUMN} p-4`}>
        <Notice icon="videocam-off" title={t('scan.noCamera')} body={t('scan.noCameraBody')}>
          {IS_NATIVE && !permission.granted && (
            <Button
              look="secondary"
              label={t('scan.openSettings')}
              onPress={() => inBackground(Linking.openSettings())}
            />
          )}
        </Notice>
      </View>
    );
  }
  return (
    <>
      <View className="flex-1">
        <CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          onMountError={() => setHasMountError(true)}
          {...cameraProps}
        />
      </View>
      <View className={`${COLUMN} gap-3 p-4`}>
        <View className="flex-row items-center gap-3">
          <Text color="white" className="grow">
            {hint}
          </Text>
          {IS_NATIVE && (
            <IconButton
              onDark
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
        {children}
      </View>
    </>
  );
}
