import { useRef, useState, type ReactNode } from 'react';
import { Image, Pressable, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { useT } from '../../hooks/useWords';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { FullScreen } from './FullScreen';

const MOST_ZOOM = 8;

function Zoomable({ uri, label }: { uri: string; label: string }): ReactNode {
  const t = useT();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const zoomBy = (factor: number): void =>
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  return (
    <>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => setSize({ width, height })}>
        <ResumableZoom ref={zoom} maxScale={MOST_ZOOM}>
          <Image
            source={{ uri }}
            aria-label={label}
            resizeMode="contain"
            resizeMethod="scale"
            style={size}
          />
        </ResumableZoom>
      </View>
      {/* Pinching is hard in gloves, and impossible with a mouse. */}
      <View className="flex-row justify-center gap-4 p-4">
        <IconButton onDark icon="remove" label={t('photos.zoomOut')} onPress={() => zoomBy(0.5)} />
        <IconButton onDark icon="add" label={t('photos.zoomIn')} onPress={() => zoomBy(2)} />
      </View>
    </>
  );
}

export function Thumbnail({ uri, number }: { uri: string; number: number }): ReactNode {
  const label = useT()('photos.numbered', { n: number });
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => setOpen(true)}
        className="aspect-square overflow-hidden rounded-xl border border-line bg-field active:opacity-70">
        <Image source={{ uri }} alt="" className="flex-1" />
        <View className="absolute bottom-1 right-1 rounded-full bg-black/60 p-1">
          <Icon name="expand" size={16} color="white" />
        </View>
      </Pressable>
      {isOpen && (
        <FullScreen label={label} onClose={() => setOpen(false)}>
          <Zoomable uri={uri} label={label} />
        </FullScreen>
      )}
    </>
  );
}
