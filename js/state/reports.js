import {createSelector} from '@reduxjs/toolkit';
import {toPdfFileName} from '../core/patients/toPdfFileName';
import {createChildId} from './childIds';
import {createThunk} from './createThunk';
import {AppError, createWriteError} from './errors';
import {assertCanTrace} from './permissions';
import {deleteTemporaryFiles, saveWithFiles, toFilePath} from './records/recordFiles';
import {selectRecord, selectRecords, selectUriByPath} from './records/recordsSlice';
import {deleteRecords, saveRecords} from './records/recordThunks';
import {sortNewestFirst} from './sortNewestFirst';

const PDF_END_MARKER = '%%EOF';
const PDF_END_SEARCH_BYTES = 1024;

const toReport = (record, uriByPath) => record && {...record, uri: uriByPath[record.filePath]};

export const selectReport = createSelector(
  [(state, reportId) => selectRecord(state, 'report', reportId), selectUriByPath],
  toReport,
);

/** Returns the patient's reports, newest first. */
export const selectPatientReports = createSelector(
  [(state) => selectRecords(state, 'report'), selectUriByPath, (state, patientId) => patientId],
  (records, uriByPath, patientId) => {
    const patientRecords = Object.values(records).filter((record) => record.patientId === patientId);
    return sortNewestFirst(patientRecords, 'createdAt').map((record) => toReport(record, uriByPath));
  },
);

function requireReport(state, reportId) {
  const report = selectReport(state, reportId);
  if (!report) {
    throw new AppError('notFound', `No report has the id "${reportId}".`);
  }
  return report;
}

// On iOS the PDF library reports success when its write failed, leaving a missing, empty or partial file.
async function getCompletePdfSize(fileSystem, uri) {
  const bytes = await fileSystem.readBytes(uri).catch(() => new Uint8Array());
  if (!String.fromCharCode(...bytes.subarray(-PDF_END_SEARCH_BYTES)).includes(PDF_END_MARKER)) {
    throw await createWriteError(fileSystem, 'pdfFailed');
  }
  return bytes.length;
}

/** Stores the generated PDF at `temporaryUri` as a report, and deletes that file. Resolves to the report's id. */
export const saveReport = createThunk('reports/save', async (options, {dispatch, getState, extra: {fileSystem}}) => {
  const {patientId, systemId, scenarioId = null, temporaryUri, pageCount = null} = options;
  try {
    const sizeBytes = await getCompletePdfSize(fileSystem, temporaryUri);
    const id = createChildId(patientId);
    const filePath = toFilePath(`${id}.pdf`);
    const fileName = toPdfFileName(options.fileName);
    const createdAt = new Date().toISOString();
    const value = {id, patientId, systemId, scenarioId, fileName, filePath, sizeBytes, pageCount, createdAt};
    await saveWithFiles(fileSystem, [{sourceUri: temporaryUri, path: filePath}], () => {
      assertCanTrace(getState(), patientId);
      return dispatch(saveRecords([{type: 'report', id, value}]));
    });
    return id;
  } finally {
    await deleteTemporaryFiles(fileSystem, [temporaryUri]);
  }
});

/** Prints `html` at the given page size and stores it as a report. Resolves to the report's id. */
export const createReport = createThunk('reports/create', async (options, {dispatch, getState, extra}) => {
  const {html, pageWidthPt, pageHeightPt, ...report} = options;
  assertCanTrace(getState(), report.patientId);
  const {uri, pageCount} = await extra.pdfGenerator
    .generatePdf({html, pageWidthPt, pageHeightPt})
    .catch(async (error) => {
      await Promise.allSettled([extra.fileSystem.clearTemporaryFiles()]);
      throw await createWriteError(extra.fileSystem, 'pdfFailed', error);
    });
  const {payload: reportId, error} = await dispatch(saveReport({...report, temporaryUri: uri, pageCount}));
  if (error) {
    throw new AppError(error.code, error.message);
  }
  return reportId;
});

export const deleteReport = createThunk('reports/delete', async (reportId, {dispatch, getState}) => {
  assertCanTrace(getState(), requireReport(getState(), reportId).patientId);
  await dispatch(deleteRecords([{type: 'report', id: reportId}]));
});

// Other apps receive a copy, which has the report's readable name and is in the only directory that Android shares.
async function copyReportToCache(fileSystem, {uri, filePath, fileName}) {
  if ((await fileSystem.getFileSize(uri)) === null) {
    throw new AppError('fileMissing', `The file "${filePath}" does not exist.`);
  }
  return fileSystem.copyToCache(filePath, fileName).catch(async (error) => {
    throw await createWriteError(fileSystem, 'shareFailed', error);
  });
}

function throwShareError(cause) {
  throw new AppError('shareFailed', cause.message);
}

export const shareReport = createThunk('reports/share', async (reportId, {getState, extra}) => {
  const uri = await copyReportToCache(extra.fileSystem, requireReport(getState(), reportId));
  await extra.shareSheet.shareFile({uri, mimeType: 'application/pdf'}).catch(throwShareError);
});

export const mailReport = createThunk('reports/mail', async ({reportId, subject, body}, {getState, extra}) => {
  if (!(await extra.mailComposer.isAvailable())) {
    throw new AppError('mailUnavailable', 'The device has no mail account.');
  }
  const attachmentUri = await copyReportToCache(extra.fileSystem, requireReport(getState(), reportId));
  await extra.mailComposer.composeMail({subject, body, attachmentUri}).catch(throwShareError);
});
