import {decideNavigation} from '../decideNavigation';

const CONFIGURED_ORIGINS = ['https://shop.example', 'http://localhost:4100'];
const FALLBACK_URL = 'https://bank.example/pay?id=1&lang=cs';
const FALLBACK_FIELD = `S.browser_fallback_url=${encodeURIComponent(FALLBACK_URL)}`;

const decideUrl = (url, fields) =>
  decideNavigation({url, ...fields}, CONFIGURED_ORIGINS);

describe.each([
  'https://shop.example/cart',
  'https://acs.bank.example/3ds/challenge?id=1',
  'HTTPS://PAY.EXAMPLE/',
  'http://localhost:4100/cart',
])('the page %s', url => {
  it('loads', () => {
    expect(decideUrl(url)).toEqual({action: 'load'});
  });

  it('loads in a subframe', () => {
    expect(decideUrl(url, {isSubframe: true})).toEqual({action: 'load'});
  });

  it('loads in place of a new window', () => {
    expect(decideUrl(url, {isNewWindow: true})).toEqual({
      action: 'loadInPlace',
      url,
    });
  });

  it('is blocked as a form resubmission', () => {
    expect(decideUrl(url, {isFormResubmission: true}).action).toBe('block');
  });
});

describe.each([
  'about:blank',
  'about:srcdoc',
  'blob:https://bank.example/5f1c',
  'data:text/html,<form>',
])('the inline document %s', url => {
  it.each([true, false])('loads when isSubframe is %s', isSubframe => {
    expect(decideUrl(url, {isSubframe})).toEqual({action: 'load'});
  });

  it('is blocked as a new window', () => {
    expect(decideUrl(url, {isNewWindow: true})).toEqual({action: 'block'});
  });
});

describe.each([
  'http://shop.example/',
  'http://localhost:4101/',
  'http://localhost:4100@other.example/',
])('the unconfigured plain HTTP URL %s', url => {
  it('opens in the browser', () => {
    expect(decideUrl(url)).toEqual({action: 'openApp', url});
  });

  it('is blocked in a subframe', () => {
    expect(decideUrl(url, {isSubframe: true})).toEqual({action: 'block'});
  });
});

describe.each([{}, {isNewWindow: true}, {isSubframe: true}])(
  'a request with %j',
  fields => {
    it.each([
      'bankid:///?autostarttoken=1&redirect=null',
      'nl.bank-2.payment+v1://authorize',
      'mailto:support@example.com?subject=Order',
      'tel:+442079460000',
    ])('opens the app for %s', url => {
      expect(decideUrl(url, fields)).toEqual({action: 'openApp', url});
    });

    /* eslint-disable no-script-url */
    it.each([
      'file:///invoice.pdf',
      'content://contacts/people/1',
      'javascript:alert(1)',
      'JavaScript:alert(1)',
      ' javascript:alert(1)',
      'java\nscript:alert(1)',
      '/cart',
      '',
    ])('blocks %j', url => {
      expect(decideUrl(url, fields)).toEqual({action: 'block'});
    });
    /* eslint-enable no-script-url */
  },
);

describe('an intent', () => {
  it.each([
    ['intent://pay/1?a=b#Intent;scheme=bank;package=x;end', 'bank://pay/1?a=b'],
    ['intent://pay#step2#Intent;scheme=bank;end;', 'bank://pay#step2'],
    ['intent:bank://pay#Intent;package=x;end', 'bank://pay'],
    ['intent://bank.example/#Intent;scheme=https;end', 'https://bank.example/'],
  ])('%s opens %s', (url, expectedUrl) => {
    expect(decideUrl(url)).toEqual({action: 'openApp', url: expectedUrl});
  });

  it('carries its HTTPS fallback', () => {
    expect(
      decideUrl(`intent://pay#Intent;scheme=bank;${FALLBACK_FIELD};end`),
    ).toEqual({
      action: 'openApp',
      url: 'bank://pay',
      fallbackUrl: FALLBACK_URL,
    });
  });

  it('loads its fallback when it has no URL for an app', () => {
    expect(decideUrl(`intent:#Intent;package=x;${FALLBACK_FIELD};end`)).toEqual(
      {action: 'loadInPlace', url: FALLBACK_URL},
    );
  });

  it('has no fallback in a subframe', () => {
    const url = `intent://pay#Intent;scheme=bank;${FALLBACK_FIELD};end`;

    expect(decideUrl(url, {isSubframe: true}).fallbackUrl).toBeUndefined();
  });

  it.each([
    'http%3A%2F%2Fbank.example',
    'javascript%3Aalert(1)',
    'https%3A%2F%2F%3Fid%3D1',
    'https%3Abank.example',
    'https://bank.example/%E0%A4%A',
  ])('drops the fallback %s', fallback => {
    const url = `intent://pay#Intent;scheme=bank;S.browser_fallback_url=${fallback};end`;

    expect(decideUrl(url)).toEqual({action: 'openApp', url: 'bank://pay'});
  });

  it.each([
    'intent:///invoice.pdf#Intent;scheme=file;end',
    'intent://contacts/1#Intent;scheme=CONTENT;end',
    'intent:javascript:alert(1)#Intent;end',
    'intent://pay#Intent;scheme=intent;end',
    'intent://pay#Intent;package=x;end',
    'intent://pay',
  ])('%s is blocked', url => {
    expect(decideUrl(url)).toEqual({action: 'block'});
  });
});
