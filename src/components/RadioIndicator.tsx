import type {ReactElement} from 'react';

import Icon from './Icon';

type RadioIndicatorProps = {isSelected: boolean};

export default function RadioIndicator({
  isSelected,
}: RadioIndicatorProps): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} />
  );
}
