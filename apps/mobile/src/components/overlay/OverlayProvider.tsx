import { createContext, type ReactNode, useCallback, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import { useRequiredContext } from "../useRequiredContext";

/** Shows the rendered element above every screen, and resolves with the value given to `close`. */
type OpenOverlay = <Result = void>(
  renderOverlay: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

type Layer = { id: number; element: ReactNode };

const OverlayContext = createContext<OpenOverlay | null>(null);

export function useOverlay(): OpenOverlay {
  return useRequiredContext(OverlayContext, "OverlayContext");
}

/**
 * Sheets are views in this tree and not native modals: iOS presents one modal at a time, and draws
 * it over the toast.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<Layer[]>([]);
  const nextIdRef = useRef(0);

  const openOverlay: OpenOverlay = useCallback((renderOverlay) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const id = nextIdRef.current++;
      const element = renderOverlay((result) => {
        setLayers((current) => current.filter((layer) => layer.id !== id));
        resolve(result);
      });
      setLayers((current) => [...current, { id, element }]);
    });
  }, []);

  return (
    <OverlayContext value={openOverlay}>
      <View aria-hidden={layers.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {layers.map(({ id, element }, index) => (
        <View
          key={id}
          aria-hidden={index < layers.length - 1}
          collapsable={false}
          className="absolute inset-0 overflow-hidden"
        >
          {element}
        </View>
      ))}
    </OverlayContext>
  );
}
