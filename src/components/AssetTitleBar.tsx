import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Asset} from '../api/types';
import useLanguage from '../hooks/useLanguage';
import {getDisplayName} from '../utils/formatAsset';
import TitleBar, {type TitleBarProps} from './TitleBar';

type AssetTitleBarProps = Omit<TitleBarProps, 'title' | 'subtitle'> & {
  asset: Asset;
};

export default function AssetTitleBar({
  asset,
  ...titleBarProps
}: AssetTitleBarProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();

  return (
    <TitleBar
      title={getDisplayName(asset, language)}
      subtitle={`${asset.symbol} · ${t(`markets.${asset.market}`)}`}
      {...titleBarProps}
    />
  );
}
