import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {useOpenFigureHelp} from '../contexts/FigureHelpContext';
import type {FigureId} from '../i18n/explanations';
import PressableButton from './PressableButton';

type FigureHelpButtonProps = {
  figureId: FigureId;
  /** The parts of the accessible name, in reading order. */
  labelParts: (string | false)[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A figure that opens its explanation when pressed. */
export default function FigureHelpButton({
  figureId,
  labelParts,
  style,
  children,
}: FigureHelpButtonProps): ReactElement {
  const {t} = useTranslation();
  const openFigureHelp = useOpenFigureHelp();

  return (
    <PressableButton
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t('conditions.explain')}
      onPress={() => openFigureHelp(figureId)}
      style={style}>
      {children}
    </PressableButton>
  );
}
