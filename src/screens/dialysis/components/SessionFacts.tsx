import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '../../../components/FactRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useMeasures, useQuery } from '../../../contexts/useQuery';
import { isHemodialysis, type DialysisSession } from '../../../domain/dialysis/session';
import { calculateUfRate } from '../../../domain/dialysis/ultrafiltration';
import { formatMeasure } from '../../../i18n/format';
import { formatAccessSite, formatRecorded, formatSolution } from '../../../i18n/formatDialysis';
import { formatNumber } from '../../../lib/formatNumbers';
import { getWeightGainKg } from '../../../services/dialysis.service';
import { formatFieldValue, listNumericFields } from '../numericFields';

/** Lists what the patient entered, apart from the UF, which heads the page. */
export function RecordedFacts({ session }: { session: DialysisSession }): ReactElement {
  const { t } = useTranslation();
  const { weight } = useMeasures();
  const fields = listNumericFields(session.kind, weight).filter(({ name }) => name !== 'ufMl');
  return (
    <RowGroup>
      {session.kind === 'pdManual' && (
        <FactRow
          label={t('dialysis.fields.solution')}
          value={formatRecorded(session.solution, formatSolution)}
        />
      )}
      {fields.map((field) => (
        <FactRow
          key={field.name}
          label={field.label}
          value={formatRecorded(session[field.name], (value) => formatFieldValue(field, value))}
        />
      ))}
      {isHemodialysis(session.kind) && (
        <FactRow
          label={t('dialysis.fields.accessSite')}
          value={formatRecorded(session.accessSite, formatAccessSite)}
        />
      )}
      <FactRow
        label={t('dialysis.fields.effluent')}
        value={session.effluent && t(`dialysis.effluent.${session.effluent}`)}
      />
    </RowGroup>
  );
}

/** Shows the derived hemodialysis figures with no color or threshold, because Renday gives no verdict on them. */
export function CalculatedFacts({ session }: { session: DialysisSession }): ReactElement | null {
  const { t } = useTranslation();
  const { weight } = useMeasures();
  const gainKg = useQuery(getWeightGainKg, session.id);
  const ufRate = calculateUfRate(session);
  if (gainKg === undefined && ufRate === undefined) return null;

  return (
    <>
      <SectionHeader title={t('dialysis.detail.calculated')} />
      <RowGroup>
        {gainKg !== undefined && (
          <FactRow
            label={t('dialysis.detail.weightGain')}
            value={`${gainKg > 0 ? '+' : ''}${formatMeasure(gainKg, weight)}`}
          />
        )}
        {ufRate !== undefined && (
          <FactRow
            label={t('dialysis.detail.ufRate')}
            value={t('dialysis.detail.ufRateValue', { rate: formatNumber(ufRate, 1, 1) })}
          />
        )}
      </RowGroup>
      {ufRate !== undefined && (
        <Text variant="secondary" className="px-1.5">
          {t('dialysis.detail.ufRateNote')}
        </Text>
      )}
    </>
  );
}
