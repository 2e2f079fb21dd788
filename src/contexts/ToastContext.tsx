import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo} from 'react-native';

import Toast, {type ToastContent} from '../components/Toast';

const TOAST_DURATION_MS = 3_000;
const ACTION_TOAST_DURATION_MS = 6_000;

type ShowToast = (content: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);

type ToastProviderProps = {children: ReactNode};

/** Shows and announces one toast at a time; a new one replaces the current one. */
export function ToastProvider({children}: ToastProviderProps): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (content === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeout = setTimeout(
      () => setContent(null),
      content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <ToastContext value={setContent}>
      {children}
      {content && (
        <Toast
          key={content.message}
          {...content}
          onDismiss={() => setContent(null)}
        />
      )}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useShowToast requires an ancestor ToastProvider');
  }
  return showToast;
}
