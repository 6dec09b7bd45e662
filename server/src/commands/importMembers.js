import path from 'node:path';
import {parseArgs} from 'node:util';
import {ConfigError} from '../config.js';
import {ProfilesLockedError} from '../resources/profiles/editingRepository.js';
import {importMembers} from '../resources/profiles/import/importMembers.js';
import {InvalidImportError} from '../resources/profiles/import/InvalidImportError.js';
import {RemovalLimitError} from '../resources/profiles/import/RemovalLimitError.js';
import {describeSummary} from '../resources/profiles/import/summary.js';
import {runCommand} from './runCommand.js';
import {withCommandPool} from './withCommandPool.js';

const USAGE =
  'Usage: npm run members:import -- FILE [--remove-missing] [--force] [--dry-run] [--business-domain DOMAIN]';

const EXIT_CODES = {invalidFile: 2, removalLimit: 3, concurrentImport: 4};

const OPTIONS = {
  'business-domain': {type: 'string', default: ''},
  'dry-run': {type: 'boolean'},
  force: {type: 'boolean'},
  'remove-missing': {type: 'boolean'},
};

const parseArguments = () => {
  try {
    return parseArgs({options: OPTIONS, allowPositionals: true});
  } catch (error) {
    throw new ConfigError(`${error.message}\n${USAGE}`);
  }
};

const buildImportOptions = ({values, positionals}) => {
  if (positionals.length !== 1) {
    throw new ConfigError(USAGE);
  }
  // npm runs a script in the package's directory, and names the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  return {
    filePath,
    fileName: path.basename(filePath),
    businessDomain: values['business-domain'],
    removesMissing: values['remove-missing'],
    isForced: values.force,
    // Without "--" before it, npm takes --dry-run as its own option.
    isDryRun: values['dry-run'] || process.env.npm_config_dry_run === 'true',
    actor: null,
    now: new Date(),
  };
};

const describeProblem = ({rowNumber, column, value, message}) => {
  const location = [
    rowNumber && `Row ${rowNumber}`,
    column,
    value && JSON.stringify(value),
  ].filter(Boolean);
  return location.length > 0 ? `${location.join(', ')}: ${message}` : message;
};

/** Rethrows an error that is not particular to the import. */
const describeFailure = (error, {filePath}) => {
  if (error instanceof InvalidImportError) {
    const message = error.problems.map(describeProblem).join('\n');
    return {exitCode: EXIT_CODES.invalidFile, message};
  }
  if (error.syscall === 'open' || error.code === 'EISDIR') {
    const message = `Cannot read ${filePath}: ${error.code}.`;
    return {exitCode: EXIT_CODES.invalidFile, message};
  }
  if (error instanceof RemovalLimitError) {
    const message = `${error.message} To remove them anyway, add --force.`;
    return {exitCode: EXIT_CODES.removalLimit, message};
  }
  if (error instanceof ProfilesLockedError) {
    const message = 'Another import is running.';
    return {exitCode: EXIT_CODES.concurrentImport, message};
  }
  throw error;
};

await runCommand(async () => {
  const options = buildImportOptions(parseArguments());
  try {
    const summary = await withCommandPool(pool => importMembers(pool, options));
    const verb = options.isDryRun ? 'Dry run. Would import' : 'Imported';
    console.log(`${verb} ${describeSummary(summary)}.`);
  } catch (error) {
    const {exitCode, message} = describeFailure(error, options);
    console.error(`${message}\nNothing was imported.`);
    process.exitCode = exitCode;
  }
});
