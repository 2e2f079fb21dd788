import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PixelRatio, Platform, StyleSheet, View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import IconButton from '../../components/IconButton';
import {useServices} from '../../contexts/ServicesContext';
import {useShowToast} from '../../contexts/ToastContext';
import ShareCard, {SHARE_CARD_SIZE} from './ShareCard';
import type {VerdictProps} from './VerdictBadges';

const EXPORT_SCALE = 3;

/** Returns the card as a PNG data URI of 1080 × 1350 pixels. */
function captureCard(card: Parameters<typeof captureRef>[0]): Promise<string> {
  // iOS takes the size in points and multiplies it by the screen's scale; Android takes pixels.
  const scale =
    Platform.OS === 'ios' ? EXPORT_SCALE / PixelRatio.get() : EXPORT_SCALE;
  return captureRef(card, {
    format: 'png',
    result: 'data-uri',
    width: SHARE_CARD_SIZE.width * scale,
    height: SHARE_CARD_SIZE.height * scale,
  });
}

/** Mounts the share card off screen while sharing, and captures it once it is laid out. */
export default function ShareButton({
  storedVerdict,
  isExpired,
}: VerdictProps): ReactElement {
  const {t} = useTranslation();
  const {shareImage} = useServices();
  const showToast = useShowToast();
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard(): Promise<void> {
    try {
      const {symbol, tradingDate} = storedVerdict.quote;
      await shareImage(await captureCard(cardRef), `${symbol}-${tradingDate}`);
    } catch {
      showToast({message: t('share.failed')});
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('share.action')}
        color="onHeader"
        onPress={() => setIsSharing(true)}
      />
      {isSharing && (
        <View aria-hidden style={styles.offScreen}>
          <View
            ref={cardRef}
            testID="share-card"
            collapsable={false}
            // Layout is reported before the native views are mounted.
            onLayout={() => requestAnimationFrame(shareCard)}>
            <ShareCard storedVerdict={storedVerdict} isExpired={isExpired} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offScreen: {position: 'absolute', top: 0, left: -2 * SHARE_CARD_SIZE.width},
});
