import type { FormatOptions } from '../../utils/FormatOptions';
import type { Services } from '../createServices';
import { isProfileEmpty, profileSchema } from '../settings/profileSchema';
import type { UpdateResult } from '../storage/createCollectionStore';
import { appendCorrections } from './corrections';
import type { Log, LogDetails } from './logSchema';
import type { RecordContent } from './recordForm';
import { updateLog } from './updateLog';

/** The first applicator entered on a record becomes the profile, so that it is typed only once. */
async function initializeProfile({ profile }: Services, details: LogDetails): Promise<void> {
  await profile.updateValue((current) =>
    isProfileEmpty(current) && !isProfileEmpty(details) ? profileSchema.parse(details) : current,
  );
}

export async function saveRecordContent(
  services: Services,
  logId: string,
  content: RecordContent,
  options: FormatOptions,
): Promise<UpdateResult> {
  await initializeProfile(services, content.details);
  return updateLog(services, logId, (log) =>
    appendCorrections(log, { ...log, ...content }, options),
  );
}

export async function savePastLog(services: Services, log: Log): Promise<UpdateResult> {
  await initializeProfile(services, log.details);
  return services.logs.saveRecord(log);
}
