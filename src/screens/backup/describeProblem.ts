import { MAX_FILE_SIZE_MB, type FileProblem } from '../../domain/backup/exportFile';
import { t } from '../../i18n';

/** Keeps a value from the file from filling the sheet. */
const MAX_QUOTED_LENGTH = 80;

function getProblemMessage(problem: FileProblem): string {
  switch (problem.cause) {
    case 'tooLarge':
      return t('backup.problems.tooLarge.message', { maxSizeMb: MAX_FILE_SIZE_MB });
    case 'invalidHeader':
      return t('backup.problems.invalidHeader.message', { field: problem.field });
    case 'unknownCollection':
      return t('backup.problems.unknownCollection.message', {
        collection: problem.collection.slice(0, MAX_QUOTED_LENGTH),
      });
    case 'invalidRecord': {
      const { collection, position, id, field } = problem;
      const record = id
        ? t('backup.problems.invalidRecord.recordWithId', { position, id: id.slice(0, MAX_QUOTED_LENGTH) })
        : position;
      return field
        ? t('backup.problems.invalidRecord.message', { collection, record, field })
        : t('backup.problems.invalidRecord.messageWithoutField', { collection, record });
    }
    default:
      return t(`backup.problems.${problem.cause}.message`);
  }
}

export function describeProblem(problem: FileProblem): { title: string; message: string } {
  return {
    title: t(`backup.problems.${problem.cause}.title`),
    message: `${getProblemMessage(problem)} ${t('backup.problems.unchanged')}`,
  };
}
