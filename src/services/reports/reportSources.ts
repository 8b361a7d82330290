import { selectPaper, type Paper } from '../../reports/kit/paper';
import type { ReportContext, TransplantData } from '../../reports/reportData';
import { getToday } from '../clock.service';
import { findProfile, getMeasures } from '../profile.service';
import type { Runtime } from '../runtime';
import { getListing } from '../transplant/listing.service';
import { getTransplantAttention } from '../transplant/overview.service';
import { listPraEntries } from '../transplant/pra.service';
import { getSampleStatus } from '../transplant/sample.service';

export const UPCOMING_APPOINTMENT_COUNT = 3;

export function getPaper(runtime: Runtime): Paper {
  return selectPaper(runtime.ports.device.getRegionCode());
}

export function getReportContext(runtime: Runtime): ReportContext {
  const profile = findProfile(runtime);
  if (!profile) throw new Error('getReportContext requires a completed setup');
  return { profile, measures: getMeasures(runtime), today: getToday(runtime) };
}

export function getTransplantData(runtime: Runtime): TransplantData {
  const { checklistItems, isSampleDue, pendingTransfusions } = getTransplantAttention(runtime);
  return {
    ...getListing(runtime),
    praEntries: listPraEntries(runtime),
    checklistItems: checklistItems.map(({ item, validUntil }) => ({ title: item.title, validUntil })),
    sampleDueOn: isSampleDue ? getSampleStatus(runtime).next?.dueOn : undefined,
    pendingTransfusions,
  };
}
