import type { RecordEntry } from '@duovink/backend/record/care-record';

const STYLE = `body { font: 16px/1.5 system-ui; max-width: 44rem; margin: 2rem auto; padding: 0 1rem; color: #111827 }
  article { border: 1px solid #e5e7eb; border-radius: 12px; padding: 0 1rem; margin: 1rem 0 }`;

/** Shows each entry's narrative as a record system would. */
export function entriesPage(entries: RecordEntry[]): string {
  const articles = entries.map(({ resourceType, id, subject, text }) => {
    const patient = encodeURI(subject?.reference ?? '');
    return `<article><p><a href="/fhir/${patient}">${patient}</a> · <a href="/fhir/${resourceType}/${id}">${resourceType}</a></p>${text?.div}</article>`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="refresh" content="5">
    <title>Stand-in care record</title><style>${STYLE}</style>
    <h1>Stand-in care record</h1>${articles.join('') || '<p>No entries yet. Approve or reject a check in the app.</p>'}`;
}
