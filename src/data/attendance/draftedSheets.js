// The registers and marks sheets that drafts belong to.

/**
 * Takes what `useDraftedSheets` gives. Each sheet has its `classId`, `className` and `date`, and a
 * test's has its `testId` and `title`. Those whose class or test has gone are left out.
 */
export function readDraftedSheets(db, drafts) {
  return db.all(
    `WITH draft AS (
       SELECT value ->> 'kind' AS kind, value ->> 'uuid' AS uuid, value ->> 'date' AS date
       FROM json_each($drafts)
     )
     SELECT c.id AS classId, c.name AS className, draft.date AS date, NULL AS testId, NULL AS title
     FROM draft CROSS JOIN ClassGroup c USING (uuid)
     WHERE draft.kind = 'register' AND draft.date <= $today AND NOT c.deleted
     UNION ALL
     SELECT c.id, c.name, t.date, t.id, t.title
     FROM draft CROSS JOIN Test t USING (uuid) CROSS JOIN ClassGroup c ON c.id = t.classId
     WHERE draft.kind = 'marks' AND NOT c.deleted
     ORDER BY date DESC, classId`,
    { drafts: JSON.stringify(drafts), today: db.today },
  );
}
