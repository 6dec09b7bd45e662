import {Router} from 'express';
import {renderCover, renderDetails, renderField} from '../components.mjs';
import {html} from '../html.mjs';
import {sendPage} from '../layout.mjs';
import {EVENTS} from '../siteData.mjs';

export const informationRouter = Router();

const addPage = (path, title, content) =>
  informationRouter.get(path, (request, response) =>
    sendPage(response, title, content),
  );

const renderRegistrationForm = submitLabel => html`
  <form method="post" action="/registered">
    ${renderField({label: 'Name', name: 'name'})}
    ${renderField({label: 'Email', name: 'email', type: 'email'})}
    <button>${submitLabel}</button>
  </form>
`;

addPage(
  '/register',
  'Become a member',
  html`
    ${renderCover('cover-linden-bloom.jpg')}
    <p>Members get their own link, an Office and invitations to our events.</p>
    ${renderRegistrationForm('Register')}
  `,
);

for (const {versions, linkPaths} of EVENTS) {
  const {title, description, location, ...labels} = versions[0];
  for (const [index, path] of linkPaths.entries()) {
    addPage(
      path,
      title,
      html`
        ${renderCover('scene-garden-picnic.jpg')}
        <p><strong>${location ?? 'Online'}</strong><br />${description}</p>
        ${renderRegistrationForm(labels[`linkLabel${index + 1}`])}
      `,
    );
  }
}

informationRouter.post('/registered', (request, response) =>
  response.redirect(303, '/registered'),
);

addPage(
  '/registered',
  'Thank you for registering',
  html`<p>We look forward to meeting you.</p>`,
);

addPage(
  '/presentations',
  'Presentations',
  html`
    ${renderCover('cover-herbarium.jpg')}
    <p>Three short talks to give at your next tasting.</p>
    ${renderDetails([
      ['From the valley to the cup', '12 slides'],
      ['The summer range', '9 slides'],
      ['Starting as a member', '15 slides'],
    ])}
  `,
);

addPage(
  '/support',
  'Support',
  html`
    ${renderCover('cover-tea-table.jpg')}
    <p>We answer on weekdays from 9:00 to 17:00.</p>
    <a class="button" href="mailto:support@example.com">Write to us</a>
    <a class="button secondary" href="tel:+442079460000">Call us</a>
  `,
);

addPage(
  '/privacy',
  'Your privacy',
  html`
    <h2>What we keep</h2>
    <p>Your name, contact details and orders, while you have an account.</p>
    <h2>What others see</h2>
    <p>A member’s public profile has a name, a photo and a referral link.</p>
    <h2>Your choices</h2>
    <p>You can ask for a copy of your data, or close your account.</p>
    <a class="button secondary" href="/account/delete">Delete your account</a>
  `,
);
