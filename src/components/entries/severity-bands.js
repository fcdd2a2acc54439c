import { i18n } from '@/i18n';

const TONES_BY_BAND = {
  minimal: 'neutral',
  mild: 'neutral',
  moderate: 'warning',
  moderately_severe: 'danger',
  severe: 'danger',
};

export function getBandTone(severityBand) {
  return TONES_BY_BAND[severityBand];
}

export function getBandName(severityBand) {
  return i18n.t(`entries.bands.${severityBand}`);
}
