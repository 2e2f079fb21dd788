import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FigureId} from '../i18n/explanations';
import {selectSettings, useAppSelector} from '../store';
import AppText from './AppText';
import Sheet from './Sheet';

type FigureHelpSheetProps = {figureId: FigureId; onClose: () => void};

/** Explains one figure at the user's investing level. */
export default function FigureHelpSheet({
  figureId,
  onClose,
}: FigureHelpSheetProps): ReactElement {
  const {t} = useTranslation();
  const level = useAppSelector(state => selectSettings(state).level);

  return (
    <Sheet title={t(`explanations.${figureId}.title`)} onClose={onClose}>
      <AppText variant="paragraph">
        {t(`explanations.${figureId}.${level}`)}
      </AppText>
    </Sheet>
  );
}
