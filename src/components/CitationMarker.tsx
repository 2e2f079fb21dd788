import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';

export const CITATION_MARKER_SIZE = 20;

type CitationMarkerProps = {citationNumber: number};

export default function CitationMarker({
  citationNumber,
}: CitationMarkerProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.circle, {backgroundColor: colors.primaryMuted}]}>
      <AppText variant="label" weight="extraBold" color="primary">
        {citationNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: CITATION_MARKER_SIZE,
    height: CITATION_MARKER_SIZE,
    borderRadius: theme.radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
