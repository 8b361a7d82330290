import { t } from '../i18n';
import { formatDate } from '../lib/formatDates';
import { processSlices } from '../lib/slices';
import { getSectionArea, renderDocument, type Report } from './kit/document';
import { paginateSections } from './kit/paginate';
import type { Paper } from './kit/paper';
import type { TableSection } from './kit/section';
import { createSubtask, type TaskOptions } from './kit/task';
import { createAllergiesPanel } from './panels';
import type { VisitData } from './reportData';
import { createAlertsPanel } from './visit/alertsPanel';
import { createAppointmentsPart } from './visit/appointmentsPart';
import { createDialysisPart } from './visit/dialysisPart';
import { createFluidPart } from './visit/fluidPart';
import { createLabsPart } from './visit/labsPart';
import { createMedicationsPart } from './visit/medicationsPart';
import { createSymptomsPart } from './visit/symptomsPart';
import { createTransplantPart } from './visit/transplantPart';
import { formatLoggedDays, type VisitPart } from './visit/visitPart';
import { createVitalsPart } from './visit/vitalsPart';
import type { VisitSection } from './visitOptions';

/** In the order of their tiles, charts and tables. */
const PART_CREATORS: [VisitSection, (data: VisitData) => VisitPart][] = [
  ['vitals', createVitalsPart],
  ['dialysis', createDialysisPart],
  ['fluid', createFluidPart],
  ['symptoms', createSymptomsPart],
  ['labs', createLabsPart],
  ['medications', createMedicationsPart],
  ['transplant', createTransplantPart],
  ['appointments', createAppointmentsPart],
];

/** The share of the rendering time that `PART_CREATORS` take. Pagination takes the rest. */
const PARTS_FRACTION = 0.2;

function listBands(data: VisitData, parts: ReadonlyMap<VisitSection, VisitPart>): TableSection[][] {
  const getPanel = (section: VisitSection): TableSection | undefined => parts.get(section)?.panel;
  return [
    [createAlertsPanel(data), getPanel('labs')],
    [getPanel('medications')],
    [parts.has('medications') ? createAllergiesPanel(data.profile) : undefined],
    [getPanel('transplant'), getPanel('symptoms')],
    [getPanel('appointments')],
  ].map((band) => band.filter((panel) => panel !== undefined));
}

export async function renderVisitSummary(data: VisitData, paper: Paper, task: TaskOptions): Promise<Report> {
  const { profile, range, sections, today } = data;
  const partsBySection = new Map<VisitSection, VisitPart>();
  await processSlices(
    PART_CREATORS.filter(([section]) => sections.includes(section)),
    ([section, createPart]) => partsBySection.set(section, createPart(data)),
    createSubtask(task, 0, PARTS_FRACTION),
  );
  const parts = [...partsBySection.values()];
  const tables = [...parts.flatMap((part) => part.tables ?? []), ...parts.flatMap((part) => part.logs ?? [])];
  const sectionPages = await paginateSections(
    [...parts.flatMap((part) => part.charts ?? []), ...tables.filter(({ rows }) => rows.length > 0)],
    getSectionArea(profile.displayName, paper),
    createSubtask(task, PARTS_FRACTION, 1),
  );
  const loggedDays = formatLoggedDays(
    parts.flatMap((part) => part.loggedDates ?? []),
    range,
  );
  const hasDailyLogs = parts.some((part) => part.loggedDates);

  return renderDocument(
    {
      title: t('reports.visit.title'),
      patientName: profile.displayName,
      dateText: t('common.dateRange', { start: formatDate(range.start), end: formatDate(range.end) }),
      fileDateText: t('common.dateRange', { ...range }),
      introLines: [
        [t(`reports.pdf.modality.${profile.modality}`), ...parts.flatMap((part) => part.intro ?? [])].join(
          ' ',
        ),
        t(hasDailyLogs ? 'reports.pdf.provenanceWithDays' : 'reports.pdf.provenance', {
          loggedDays,
          date: formatDate(today),
        }),
      ],
      overview: {
        tiles: parts.flatMap((part) => part.tiles ?? []),
        bands: listBands(data, partsBySection),
        formatOmission: (count) => t('reports.pdf.laterRows', { count }),
      },
      sectionPages,
    },
    paper,
  );
}
