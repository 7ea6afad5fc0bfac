import { LIMITS } from '@duovink/core';
import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Photos } from '../../hooks/usePhotos';
import { useT } from '../../hooks/useWords';
import { toDataUri } from '../../services/photo-service';
import { Button, IconButton } from '../ui/Button';
import { Failure, Notice } from '../ui/Notice';
import { ButtonRow } from '../ui/Screen';
import { Text } from '../ui/Text';
import { FullScreen } from './FullScreen';
import { Thumbnail } from './Thumbnail';
import { Viewfinder } from './Viewfinder';

function Camera({ onTaken, onClose }: { onTaken: Photos['add']; onClose(): void }): ReactNode {
  const t = useT();
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const take = useMutation({
    mutationFn: async () => {
      if (camera.current)
        await onTaken(await camera.current.takePictureAsync({ shutterSound: false }));
      onClose();
    },
    // A browser's camera calls itself ready a moment before its first frame.
    retry: (failures, error) =>
      failures < 20 && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY',
    retryDelay: 100,
  });
  return (
    <FullScreen label={t('photos.add')} onClose={onClose}>
      <Viewfinder hint={t('photos.hint')} cameraRef={camera} onCameraReady={() => setReady(true)}>
        {take.isError && <Notice tone="danger" title={t('photos.notTaken')} />}
        <Button
          large
          icon="camera"
          label={t('photos.take')}
          disabled={!isReady}
          busy={take.isPending}
          onPress={take.mutate}
        />
      </Viewfinder>
    </FullScreen>
  );
}

export function PhotoPicker({
  photos,
  children,
}: {
  photos: Photos;
  children: ReactNode;
}): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {photos.items.map((photo, index) => (
        <View key={photo.key} className="gap-2">
          <View className="flex-row items-center gap-3">
            <View className="w-20">
              <Thumbnail uri={toDataUri(photo.base64)} number={index + 1} />
            </View>
            <Text color={photo.error ? 'reject' : 'ink-soft'} className="grow">
              {t(photo.id ? 'photos.uploaded' : photo.error ? 'photos.failed' : 'photos.uploading')}
            </Text>
            <IconButton
              icon="trash-outline"
              label={t('photos.remove', { n: index + 1 })}
              onPress={() => photos.remove(photo)}
            />
          </View>
          <Failure error={photo.error} urgent>
            <Button
              look="secondary"
              icon="refresh"
              label={t('photos.retry')}
              onPress={() => photos.retry(photo)}
            />
          </Failure>
        </View>
      ))}
      <ButtonRow>
        {photos.items.length < LIMITS.photos && (
          <Button
            className="grow"
            look="secondary"
            icon="camera-outline"
            label={t('photos.add')}
            onPress={() => setOpen(true)}
          />
        )}
        {children}
      </ButtonRow>
      {isOpen && <Camera onTaken={photos.add} onClose={() => setOpen(false)} />}
    </>
  );
}
