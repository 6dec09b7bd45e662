// Prints the host whose shared links open the app: that of the release's TILIA_API_URL.
// Gradle and Xcode run this on every build.
import {readBuildVariables} from './buildVariables.cjs';

// Debug builds work without a release configuration. No link has this reserved name.
const UNCONFIGURED_HOST = 'links.invalid';

const {TILIA_API_URL: apiUrl} = readBuildVariables('production');

console.log(
  apiUrl.startsWith('https://') ? new URL(apiUrl).hostname : UNCONFIGURED_HOST,
);
