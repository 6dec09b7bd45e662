import {defineConfig} from 'vite';
import commonjs from 'vite-plugin-commonjs';
import {rnw} from 'vite-plugin-rnw';

const API_PATH_PATTERN =
  '^/(newsletters|newsletter-summaries|topics|testimonials|advice|products|events|profiles|devices|media|claim-terms|articles|invitations)([/?]|$)';

export default defineConfig({
  plugins: [
    // The navigators read `require(…).default`, which rnw's own interop rule leaves undefined.
    commonjs({
      filter: id => id.includes('/src/navigation/'),
      advanced: {importRules: 'merge'},
    }),
    // The plugin's only alias is react-native to react-native-web.
    rnw(),
  ],
  envDir: '../..',
  envPrefix: 'TILIA_',
  resolve: {
    // With the default `jsnext:main`, moment's locales register on a second copy.
    mainFields: ['browser', 'module', 'main'],
  },
  server: {
    port: 5173,
    strictPort: true,
    // Phones have no same-origin policy, so the API sends no CORS headers.
    proxy: {[API_PATH_PATTERN]: 'http://localhost:4000'},
  },
});
