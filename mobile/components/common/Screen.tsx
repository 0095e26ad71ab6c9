import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MINIMUM_BOTTOM_PADDING = 16;

interface ScreenProps {
  header?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** Classes for the content, such as `gap-3`. */
  className?: string;
  children: ReactNode;
}

/** A full screen with 20 dp margins, clear of the safe areas and the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = false,
  className,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, MINIMUM_BOTTOM_PADDING) }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        {header}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View className={clsx('grow px-5 pb-2', className)}>{children}</View>
          </ScrollView>
        ) : (
          <View className={clsx('flex-1 px-5', className)}>{children}</View>
        )}
        {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
