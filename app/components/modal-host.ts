import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

// Every modal goes through this host. iOS drops a modal that is presented while another is leaving, or beside one that
// is showing, and a browser gives the focus back to the wrong place. So each waits its turn, and a dialog that no screen
// owns is drawn inside the topmost one.

/** How long a closed modal takes to leave. */
const LEAVING_MS = Platform.OS === 'web' ? 1 : 50;

interface Layer {
  close: () => void;
  isDialog: boolean;
}

export const useModalHost = create<{ layers: Layer[]; dialog?: ReactNode }>(() => ({ layers: [] }));

let leaving = 0;

/** Runs once no modal is leaving, and never in this tick. Use it to open a system picker from a sheet. Gives the way to cancel. */
export function afterModals(run: () => unknown) {
  const check = () => {
    if (leaving > 0) timer = setTimeout(check, LEAVING_MS);
    else run();
  };
  let timer = setTimeout(check);
  return () => clearTimeout(timer);
}

/** Gives the layer once it may be drawn. */
export function useLayer(onClose: () => void, isDialog: boolean) {
  const [shown, setShown] = useState<Layer>();
  const close = useEffectEvent(onClose);
  useLayoutEffect(() => {
    const layer = { close: () => close(), isDialog };
    const isAlone = leaving === 0 && useModalHost.getState().layers.length === 0;
    useModalHost.setState(({ layers }) => ({ layers: [...layers, layer] }));
    const cancel = isAlone ? void setShown(layer) : afterModals(() => setShown(layer));
    return () => {
      cancel?.();
      useModalHost.setState(({ layers }) => ({ layers: layers.filter((other) => other !== layer) }));
      leaving += 1;
      setTimeout(() => (leaving -= 1), LEAVING_MS);
    };
  }, [isDialog]);
  return shown;
}

/** Draws the open dialog if `layer` is the topmost one. The app's root has no layer. */
export function DialogOutlet({ layer }: { layer?: Layer }) {
  return useModalHost(({ layers, dialog }) =>
    layers.filter(({ isDialog }) => !isDialog).at(-1) === layer ? dialog : undefined,
  );
}

export const showDialog = (dialog: ReactNode) => useModalHost.setState({ dialog });

export const isModalOpen = () => useModalHost.getState().layers.length > 0;

/** For a move that comes from outside, which would otherwise happen unseen behind a sheet. */
export function closeLayers() {
  for (const layer of [...useModalHost.getState().layers].reverse()) layer.close();
}
