import { t } from '../i18n';
import { locale } from './locale';

const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

/** "1,000" or "2.5" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "120 m", "2.4 km" or "37 km" */
export function formatDistance(metres: number): string {
  const wholeMetres = Math.round(metres);
  if (wholeMetres < 1000) return t('common.distance.metres', { value: formatNumber(wholeMetres) });

  const km = metres / 1000;

  return t('common.distance.kilometres', { value: formatNumber(km < 10 ? km : Math.round(km)) });
}
