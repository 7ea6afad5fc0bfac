import { CameraView, useCameraPermissions, type CameraViewProps } from 'expo-camera';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useWords';
import { Notice } from '../ui/Notice';
import { COLUMN } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props extends CameraViewProps {
  hint: string;
  cameraRef?: Ref<CameraView>;
}

export function Viewfinder({ hint, cameraRef, children, ...camera }: Props): ReactNode {
  const t = useT();
  const [permission] = useCameraPermissions({ request: true });
  const [isBroken, setBroken] = useState(false);
  if (!permission) return null;
  if (!permission.granted || isBroken) {
    return (
      <View className={`${COLUMN} p-4`}>
        <Notice icon="videocam-off" title={t('scan.noCamera')} body={t('scan.noCameraBody')} />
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
          onMountError={() => setBroken(true)}
          {...camera}
        />
      </View>
      <View className={`${COLUMN} gap-3 p-4`}>
        <Text color="white" className="text-center">
          {hint}
        </Text>
        {children}
      </View>
    </>
  );
}
