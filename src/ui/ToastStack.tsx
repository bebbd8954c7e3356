import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { getToastDurationMs, type ToastOptions } from './showToast';
import { ToastPill } from './ToastPill';

const MAX_TOAST_COUNT = 3;

function getToastKey({ title, text }: ToastOptions): string {
  return JSON.stringify([title, text]);
}

/** The library shows one toast at a time. Keeping the earlier ones stops a message banner from hiding an error. */
export function ToastStack({ latestToast }: { latestToast: ToastOptions }) {
  const [toasts, setToasts] = useState([latestToast]);
  if (toasts[0] !== latestToast) {
    const earlierToasts = toasts.filter(
      toast => getToastKey(toast) !== getToastKey(latestToast),
    );
    setToasts([latestToast, ...earlierToasts].slice(0, MAX_TOAST_COUNT));
  }

  const oldestToast = toasts.length > 1 ? toasts[toasts.length - 1] : undefined;
  useEffect(() => {
    if (!oldestToast) {
      return;
    }
    const timer = setTimeout(
      () =>
        setToasts(current => current.filter(toast => toast !== oldestToast)),
      getToastDurationMs(oldestToast),
    );
    return () => clearTimeout(timer);
  }, [oldestToast]);

  return (
    <View style={styles.stack}>
      {toasts.map(toast => (
        <ToastPill key={getToastKey(toast)} {...toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    maxWidth: '92%',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
