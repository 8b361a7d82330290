// Copies the license of each runtime dependency to the file that the Licenses page shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/assets/licenses/libraries.json';

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** `text` is absent for a package that is published without a license file. */
function readLicense(name, directory, license) {
  const fileName = readdirSync(directory).find((entry) => /^(licen[sc]e|ofl)(\.\w+)?$/i.test(entry));
  return { name, license, text: fileName && readFileSync(`${directory}/${fileName}`, 'utf8').trim() };
}

const libraries = Object.keys(readManifest('.').dependencies).map((name) => {
  const directory = `node_modules/${name}`;
  return readLicense(name, directory, readManifest(directory).license);
});
const font = readLicense('Inter', 'src/assets/fonts', 'SIL Open Font License 1.1');

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ font, libraries }, undefined, 2)}\n`);
