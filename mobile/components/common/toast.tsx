import type { Tone } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { toneIcons } from './tones';

const SUCCESS_DURATION_MILLISECONDS = 2000;
const PROBLEM_DURATION_MILLISECONDS = 4000;

export interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime:
      content.tone === 'success' ? SUCCESS_DURATION_MILLISECONDS : PROBLEM_DURATION_MILLISECONDS,
  });
  AccessibilityInfo.announceForAccessibility(content.title);
}

/** The card covers the header, so presses pass through it. */
function renderToastCard({ isVisible, props }: ToastConfigParams<ToastContent>): ReactNode {
  if (!isVisible) return null;
  return (
    <View pointerEvents="none" className="w-full px-3">
      <View className="min-h-16 flex-row items-center gap-3 rounded-tile border border-border bg-surface px-3 py-2 shadow-lg shadow-text/20">
        <IconCircle icon={toneIcons[props.tone]} tone={props.tone} />
        <View className="flex-1">
          <Text weight="semibold">{props.title}</Text>
          {props.message !== undefined && (
            <Text size="secondary" color="textMuted">
              {props.message}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { card: renderToastCard };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 4} />;
}
