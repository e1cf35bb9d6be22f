import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/index.js';
import { AREA_ICONS } from './areaIcons.js';

export function AreaChip({ area, style }) {
  const { t } = useTranslation('patterns');
  return <Chip area={area} icon={AREA_ICONS[area]} label={t(`areas.${area}`)} style={style} />;
}
