import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../format';
import { ActionSheet, type ActionSheetRequest } from './ActionSheet';
import { ConfirmDialog, type ConfirmRequest } from './ConfirmDialog';
import { Toast, type ToastContent } from './Toast';

interface Overlays {
  confirm: (request: ConfirmRequest) => Promise<boolean>;
  /** Resolves to null when the user dismisses the sheet. */
  showActionSheet: <const Value>(
    request: ActionSheetRequest<Value>,
  ) => Promise<Value | null>;
  toast: {
    show: (message: string) => void;
    showError: (error: unknown) => void;
  };
}

const OverlayContext = createContext<Overlays | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [modal, setModal] = useState<ReactNode>(null);
  const [toastContent, setToastContent] = useState<ToastContent | null>(null);
  const hideToast = useCallback(() => setToastContent(null), []);

  const overlays = useMemo<Overlays>(() => {
    let modalCount = 0;

    function presentModal<Result>(
      renderModal: (
        key: number,
        onResult: (result: Result) => void,
      ) => ReactNode,
    ) {
      Keyboard.dismiss();
      modalCount += 1;
      return new Promise<Result>(resolve => {
        setModal(
          renderModal(modalCount, result => {
            setModal(null);
            resolve(result);
          }),
        );
      });
    }

    return {
      confirm: request =>
        presentModal<boolean>((key, onResult) => (
          <ConfirmDialog key={key} {...request} onResult={onResult} />
        )),
      showActionSheet: async request => {
        const chosenIndex = await presentModal<number | null>(
          (key, onResult) => (
            <ActionSheet key={key} {...request} onResult={onResult} />
          ),
        );
        return chosenIndex === null
          ? null
          : (request.options[chosenIndex]?.value ?? null);
      },
      toast: {
        show: message => setToastContent({ message, isError: false }),
        showError: error =>
          setToastContent({ message: getErrorMessage(error), isError: true }),
      },
    };
  }, []);

  return (
    <OverlayContext.Provider value={overlays}>
      {children}
      {modal}
      {toastContent && <Toast content={toastContent} onExpire={hideToast} />}
    </OverlayContext.Provider>
  );
}

function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) {
    throw new Error(
      'OverlayContext is null: render the component inside OverlayProvider',
    );
  }
  return overlays;
}

export const useConfirm = () => useOverlays().confirm;
export const useActionSheet = () => useOverlays().showActionSheet;
export const useToast = () => useOverlays().toast;
