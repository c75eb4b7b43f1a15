import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

// The icon package embeds the font of @mdi/font, whose package.json declares this license, but not its license file.
const ICON_LICENSE = {
  name: 'Material Design Icons',
  license: 'Apache-2.0',
  text: 'Icons by Pictogrammers, under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0',
};

const readText = (...segments) => readFileSync(path.join(PROJECT_DIRECTORY, ...segments), 'utf8');

/** Joins hard-wrapped lines, so that the text wraps to the width of a screen. */
function unwrapParagraphs(text) {
  const paragraphs = text
    .replace(/^-{3,}$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readPackageLicense(name) {
  const {license, author, homepage} = JSON.parse(readText('node_modules', name, 'package.json'));
  const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', name));
  const licenseFileName = fileNames.find((fileName) => /^licen[cs]e/i.test(fileName));
  const text = licenseFileName
    ? unwrapParagraphs(readText('node_modules', name, licenseFileName))
    : [author?.name ?? author, license, homepage].filter(Boolean).join('\n\n');
  return {name, license, text};
}

/** Returns `{name, license, text}` for the font, the icons and each runtime dependency in package.json. */
export function collectLicenses() {
  const {dependencies} = JSON.parse(readText('package.json'));
  const fontLicense = {name: 'Inter', license: 'OFL-1.1', text: unwrapParagraphs(readText('js/fonts/OFL.txt'))};
  return [fontLicense, ICON_LICENSE, ...Object.keys(dependencies).map(readPackageLicense)];
}
