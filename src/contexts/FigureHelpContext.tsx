import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import FigureHelpSheet from '../components/FigureHelpSheet';
import type {FigureId} from '../i18n/explanations';

type OpenFigureHelp = (figureId: FigureId) => void;

const FigureHelpContext = createContext<OpenFigureHelp | null>(null);

type FigureHelpProviderProps = {children: ReactNode};

export function FigureHelpProvider({
  children,
}: FigureHelpProviderProps): ReactElement {
  const [figureId, setFigureId] = useState<FigureId | null>(null);

  return (
    <FigureHelpContext value={setFigureId}>
      {children}
      {figureId && (
        <FigureHelpSheet
          figureId={figureId}
          onClose={() => setFigureId(null)}
        />
      )}
    </FigureHelpContext>
  );
}

export function useOpenFigureHelp(): OpenFigureHelp {
  const openFigureHelp = useContext(FigureHelpContext);
  if (openFigureHelp === null) {
    throw new Error(
      'useOpenFigureHelp requires an ancestor FigureHelpProvider',
    );
  }
  return openFigureHelp;
}
