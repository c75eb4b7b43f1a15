const createRowItem = (row) => ({type: 'row', key: row.measurementId, row});

/** Returns the invitation to an optional `group` that the user has not taken, or null when it needs none. */
function createInvitationItem(group, {system, tracing, measurementCase}) {
  const optionalGroup = system.optionalGroups.find(({id}) => id === group.id);
  if (!optionalGroup || tracing.optionalGroupIds.includes(group.id)) {
    return null;
  }
  const {points, notVisibleCodes = []} = measurementCase;
  const missingCodes = optionalGroup.landmarkCodes.filter((code) => !points[code] && !notVisibleCodes.includes(code));
  const rows = group.rows.filter((row) => row.unavailable !== null);
  if (missingCodes.length === 0 || rows.length === 0) {
    return null;
  }
  return {type: 'invitation', key: `invitation-${group.id}`, group: optionalGroup, rows, missingCodes};
}

/**
 * Returns the table as a flat list of `header`, `row` and `invitation` items. The n/a rows of an optional group that
 * is not taken collapse to one invitation; the invitations follow the measured groups, under one `optionalHeader`.
 * The last item holds the `notes`.
 */
export function buildTableItems(results) {
  const items = [];
  const invitations = [];
  for (const group of results.analysis.groups) {
    const invitation = createInvitationItem(group, results);
    const rows = group.rows.filter((row) => !invitation?.rows.includes(row));
    if (rows.length > 0) {
      const header = {type: 'header', key: `header-${group.id}`, name: group.name, isFirst: items.length === 0};
      items.push(header, ...rows.map(createRowItem));
    }
    if (invitation) {
      invitations.push(invitation);
    }
  }
  if (invitations.length > 0) {
    items.push({type: 'optionalHeader', key: 'optional'}, ...invitations);
  }
  return [...items, {type: 'notes', key: 'notes', notes: results.analysis.notes}];
}
