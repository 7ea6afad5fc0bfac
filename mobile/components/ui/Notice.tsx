import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useT } from '../../hooks/useWords';
import { failureCode, isUnanswered } from '../../services/backend';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: ['border-primary-pale bg-primary-tint', 'primary', 'information-circle'],
  warning: ['border-notice-line bg-notice-tint', 'notice', 'warning'],
  danger: ['border-reject-line bg-reject-tint', 'reject', 'alert-circle'],
} as const;

/** A phone's screen reader does not speak an alert by itself, as a browser's does. */
export function useAnnouncement(words: string | false): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}

interface Props {
  tone?: keyof typeof TONES;
  title: string;
  body?: string | null;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ tone = 'warning', title, body, icon, children }: Props): ReactNode {
  const [box, color, usualIcon] = TONES[tone];
  useAnnouncement(tone === 'danger' && title);
  return (
    <View className={`gap-3 rounded-2xl border p-3 ${box}`}>
      <View role={tone === 'info' ? 'status' : 'alert'} className="flex-row gap-2.5">
        <Icon name={icon ?? usualIcon} size={22} color={color} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {!!body && <Text color="ink-soft">{body}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Why something failed. `urgent` is for Send and Accept, where the way out is a colleague. */
export function Failure({
  error,
  urgent,
  children,
}: {
  error: unknown;
  urgent?: boolean;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title={
        urgent && isUnanswered(error) ? t('request.offline') : t(`errors.${failureCode(error)}`)
      }>
      {children}
    </Notice>
  );
}
