import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import theme from '../constants/theme';
import {useColors} from '../contexts/ThemeContext';
import AppText from './AppText';
import FadeUp from './FadeUp';
import IconButton from './IconButton';

type SheetProps = {title: string; onClose: () => void; children: ReactNode};

/** A modal panel at the bottom of the screen. It is open while it is mounted. */
export default function Sheet({
  title,
  onClose,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <Pressable
        role="presentation"
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop}]}
      />
      <FadeUp
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom + theme.spacing.lg,
          },
        ]}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textSecondary"
            onPress={onClose}
          />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </FadeUp>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '85%',
    marginTop: 'auto',
    paddingTop: theme.spacing.md,
    borderTopLeftRadius: theme.radii.header,
    borderTopRightRadius: theme.radii.header,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: theme.spacing.xl,
    paddingRight: theme.spacing.md,
  },
  content: {
    paddingHorizontal: theme.spacing.xl,
    paddingVertical: theme.spacing.sm,
    gap: theme.spacing.md,
  },
});
