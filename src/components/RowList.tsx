import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import Divider from './Divider';

type RowListProps = {children: ReactNode};

/** Rows inside a card, with a divider between each pair. Rows supply their own vertical padding. */
export default function RowList({children}: RowListProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {marginVertical: -theme.spacing.md},
});
