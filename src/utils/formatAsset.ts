import type {Asset, Language} from '../api/types';

/** Returns the name in `language`, or the only name that the asset has. */
export function getDisplayName(asset: Asset, language: Language): string {
  return language === 'ko' ? (asset.nameKo ?? asset.name) : asset.name;
}

/** Returns the name in the other language, or null when there is no different one. */
export function getSecondaryName(
  asset: Asset,
  language: Language,
): string | null {
  const otherName = language === 'ko' ? asset.name : asset.nameKo;
  return otherName === getDisplayName(asset, language) ? null : otherName;
}

/** Returns the symbol without a coin's quote currency: `BTC` for `BTC-KRW`, but `BRK-B` unchanged. */
export function getTicker(asset: Asset): string {
  return asset.market === 'CRYPTO'
    ? asset.symbol.replace(/-(?:KRW|USD)$/, '')
    : asset.symbol;
}

const MAX_SENTENCE_NAME_LENGTH = 40;

/** Returns the display name for use inside a sentence, or the ticker when the name is too long for one. */
export function getSentenceName(asset: Asset, language: Language): string {
  const name = getDisplayName(asset, language);
  return name.length > MAX_SENTENCE_NAME_LENGTH ? getTicker(asset) : name;
}
