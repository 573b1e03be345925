import type { Result } from '@eme/client/core/result';
import type { ErrorCode, Problem } from '@eme/protocol/core/errors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';
import { useIsCovered, useIsInCall } from '@/core/cover';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useDropBelowBanners } from './Banner';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface ToastContent {
  /** Lets `hideToast` take it down early. */
  id?: string;
  text: string;
  title?: string;
  avatar?: ReactNode;
  isError?: boolean;
  /** Names what a tap does. */
  actionLabel?: string;
  onPress?: () => unknown;
}

const SHOWN_MS = 5000;
/** Failures that the same request may well get past. */
const PASSING_CODES: ErrorCode[] = ['unreachable', 'timeout', 'internal', 'revision_conflict', 'device_failed'];

export const isPassing = ({ code }: Pick<Problem, 'code'>) => PASSING_CODES.includes(code);

let shownId: string | undefined;

export function showToast(content: ToastContent) {
  shownId = content.id;
  Toast.show({ type: 'card', props: content, visibilityTime: SHOWN_MS });
}

export const hideToast = (id: string) => void (id === shownId && Toast.hide());

let endings = 0;

/** At sign-out, so that the next person sees nothing of it. An action that is still running ends in silence. */
export function endToasts() {
  endings += 1;
  Toast.hide();
}

export function showProblem({ code }: Problem, retry?: () => unknown) {
  const onPress = isPassing({ code }) ? retry : undefined;
  showToast({
    text: useErrorTexts.now(code),
    isError: true,
    onPress,
    actionLabel: onPress && useCommonTexts.now('retry'),
  });
}

/** Runs an action. A failure becomes a toast, whose Retry runs it again. */
export async function runAction<Value>(action: () => Promise<Result<Value>>, onDone?: (value: Value) => void) {
  const startedAt = endings;
  const result = await action();
  if (endings !== startedAt) return;
  if (result.ok) onDone?.(result.value);
  else showProblem(result.problem, () => runAction(action, onDone));
}

/** It lies under the header, and under the bar of a call that has been made small, so that it never covers Back. */
function useToastTop() {
  const [isInCall, isCovered] = [useIsInCall(), useIsCovered()];
  return useSafeAreaInsets().top + (isInCall && !isCovered ? 112 : 60);
}

function ToastCard({ props, hide }: ToastConfigParams<ToastContent>) {
  const drop = useDropBelowBanners(useToastTop());
  if (drop === undefined) return null;
  const { text, title, avatar, isError = false, actionLabel, onPress } = props;
  const press = () => {
    hide();
    onPress?.();
  };
  return (
    <View role="alert" style={[styles.frame, { marginTop: drop }]}>
      <Touchable onPress={press} style={styles.card(isError)}>
        {avatar}
        <View style={styles.texts}>
          {title !== undefined && (
            <Txt weight="semibold" numberOfLines={1}>
              {title}
            </Txt>
          )}
          <Txt size={title ? 'small' : 'body'} numberOfLines={3}>
            {text}
          </Txt>
        </View>
        {actionLabel !== undefined && (
          <Txt weight="semibold" color="goldText">
            {actionLabel}
          </Txt>
        )}
      </Touchable>
    </View>
  );
}

const TOAST_TYPES = {
  card: (params: ToastConfigParams<ToastContent>) => params.isVisible && <ToastCard {...params} />,
};

/** Sliding in, it would cross the header and take a tap that was meant for a button there. */
const NO_SLIDE = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  return <Toast config={TOAST_TYPES} type="card" topOffset={useToastTop()} animationConfig={NO_SLIDE} />;
}

const styles = StyleSheet.create((theme) => ({
  frame: { width: '100%', maxWidth: theme.size.form + 2 * theme.space.lg, paddingHorizontal: theme.space.lg },
  card: (isError: boolean) => ({
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingVertical: theme.space.md,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.md,
    borderWidth: 1.5,
    borderColor: isError ? theme.colors.error : theme.colors.gold,
    backgroundColor: theme.colors.card,
    boxShadow: theme.shadow,
  }),
  texts: { flex: 1 },
}));
