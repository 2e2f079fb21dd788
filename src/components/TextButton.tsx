import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../constants/theme';
import AppText from './AppText';
import PressableButton from './PressableButton';

type TextButtonProps = {title: string; onPress: () => void; color?: ColorName};

export default function TextButton({
  title,
  onPress,
  color = 'primary',
}: TextButtonProps): ReactElement {
  return (
    <PressableButton onPress={onPress} style={styles.button}>
      <AppText weight="semiBold" color={color}>
        {title}
      </AppText>
    </PressableButton>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'flex-end', justifyContent: 'center'},
});
