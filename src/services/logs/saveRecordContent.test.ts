import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLog } from '../../../test/factories/logs';
import { createTestServices, getRecord } from '../../../test/factories/services';
import { savePastLog, saveRecordContent } from './saveRecordContent';

test('saving the form records corrections and keeps notes that changed meanwhile', async () => {
  const services = createTestServices();
  const { id, details, segments, lines } = createLog({ details: { crop: 'Corn' } });
  await services.logs.saveRecord(createLog({ notes: 'Gate' }));
  await saveRecordContent(services, id, { details, segments, lines }, US_OPTIONS);
  expect(getRecord(services.logs, id)).toMatchObject({
    details,
    notes: 'Gate',
    corrections: [{ previousValue: 'Soybeans' }],
  });
});

test('only the first applicator entered becomes the profile', async () => {
  const services = createTestServices();
  await savePastLog(services, createLog());
  await savePastLog(services, createLog({ details: { applicatorName: 'Sam' } }));
  expect(services.profile.state.getState()).toEqual({
    applicatorName: 'Dana Ruiz',
    licenseNumber: 'IA-55012',
    equipment: 'Hagie STS12',
    nozzle: 'AIXR 11004',
  });
});
