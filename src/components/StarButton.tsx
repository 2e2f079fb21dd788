import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import IconButton from './IconButton';

type StarButtonProps = {label: string; isFilled: boolean; onPress: () => void};

export default function StarButton({
  label,
  isFilled,
  onPress,
}: StarButtonProps): ReactElement {
  const colors = useColors();

  return (
    <IconButton
      icon={isFilled ? 'star' : 'star-outline'}
      label={label}
      color="primary"
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors.primaryMuted}]}
    />
  );
}

const styles = StyleSheet.create({
  button: {width: theme.sizes.button, borderRadius: theme.radii.control},
});
