// Unicode has no decomposition for letters with a stroke.
const BASE_LETTERS = {Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H'};

const searchTextByPatient = new WeakMap();

// Upper case also unifies ß with ss, ı with i and ς with σ.
function toSearchText(text) {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/\p{Mn}/gu, '')
    .replace(/[ØŁĐĦ]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'");
}

function getSearchText(patient) {
  if (!searchTextByPatient.has(patient)) {
    searchTextByPatient.set(patient, toSearchText(patient.label));
  }
  return searchTextByPatient.get(patient);
}

/** Returns the patients whose label contains every word of `query`, ignoring case and accents. */
export function searchPatients(patients, query) {
  const words = toSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return patients;
  }
  return patients.filter((patient) => words.every((word) => getSearchText(patient).includes(word)));
}
