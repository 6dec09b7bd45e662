// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
  '/newsletters': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Published newsletters in one language, newest first, without bodies */
    get: operations['listNewsletters'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/newsletters/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** One language version of a published newsletter */
    get: operations['getNewsletter'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/newsletter-summaries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Those of the given newsletter versions that are published */
    get: operations['listNewsletterSummaries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/topics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The topics of the published newsletters in one language */
    get: operations['listTopics'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/testimonials': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Published testimonials in one language, newest first */
    get: operations['listTestimonials'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/advice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Published questions and answers in one language, newest first */
    get: operations['listAdvice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/advice/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** One language version of a published question and answer */
    get: operations['getAdviceEntry'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/products': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** All products, by name */
    get: operations['listProducts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The next 50 published events that have not ended, by start time */
    get: operations['listEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** A published event, also after its end and outside its audience */
    get: operations['getEvent'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events/{id}/calendar.ics': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** A published event as an iCalendar file, with times in UTC */
    get: operations['getEventCalendarFile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/claim-terms': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The words and phrases of one language that suggest a health or income claim */
    get: operations['listClaimTerms'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profiles/{memberId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** A member's public profile, under its own rate limit */
    get: operations['getProfile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Removes a device's registration */
    delete: operations['deleteDevice'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}/prefs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Registers a device, or replaces its preferences */
    put: operations['putDevicePrefs'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/devices/{deviceId}/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * The device's notifications of the last 7 days, oldest first
     * @description Empty during the device's quiet hours. Reading consumes nothing, so the device records the IDs that it has displayed. A change of language restarts the subscriptions. A device is removed after 180 days without a request.
     */
    get: operations['listDeviceNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media/{fileName}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** An immutable image or video; supports range requests */
    get: operations['getMedia'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/articles/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** A published newsletter as a public web page with Open Graph tags */
    get: operations['getArticlePage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invitations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** A published event as a public web page with Open Graph tags */
    get: operations['getEventPage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/.well-known/apple-app-site-association': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lets the iOS app open the public pages */
    get: operations['getAppleAppSiteAssociation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/.well-known/assetlinks.json': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lets the Android app open the public pages */
    get: operations['getAndroidAssetLinks'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Whether the server can reach its database */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @enum {string} */
    LanguageCode:
      | 'bg'
      | 'cs'
      | 'da'
      | 'de'
      | 'el'
      | 'en'
      | 'es'
      | 'et'
      | 'fi'
      | 'fr'
      | 'hr'
      | 'hu'
      | 'it'
      | 'lt'
      | 'lv'
      | 'nb'
      | 'nl'
      | 'pl'
      | 'pt'
      | 'ro'
      | 'ru'
      | 'sk'
      | 'sl'
      | 'sv'
      | 'uk';
    Id: string;
    MemberId: string;
    Subdomain: string | null;
    TimeOfDay: string;
    /** @enum {string} */
    NotificationTopic: 'news' | 'events' | 'advice';
    /** @description Null on the last page */
    NextCursor: string | null;
    NewsletterSummary: {
      id: components['schemas']['Id'];
      lang: components['schemas']['LanguageCode'];
      title: string;
      /** Format: date-time */
      publishedAt: string;
      /**
       * Format: date-time
       * @description The last change to the newsletter, in any language
       */
      updatedAt: string;
      coverUrl: string | null;
      /** @description The cover at about a phone's width */
      coverDisplayUrl: string | null;
      thumbnailUrl: string | null;
      excerpt: string;
      /** @description A label in the newsletter's language; may be empty */
      topic: string;
    };
    Newsletter: components['schemas']['NewsletterSummary'] & {
      bodyMarkdown: string;
      /** @description The videos inside the body, then those that follow it */
      videoUrls: string[];
      /** @description The photos and videos of the body */
      media: components['schemas']['BodyMedia'][];
    };
    BodyMedia: {
      /** @description The target in bodyMarkdown, which is the full size */
      url: string;
      /** @description A photo at about a phone's width; equal to url for a video */
      displayUrl: string;
      /** @description In pixels, as displayed; null when unknown */
      width: number | null;
      height: number | null;
    };
    NewsletterSummaryList: {
      items: components['schemas']['NewsletterSummary'][];
    };
    Topic: {
      topic: string;
      articleCount: number;
      /** @description The newest cover of the topic */
      thumbnailUrl: string | null;
    };
    TopicList: {
      items: components['schemas']['Topic'][];
    };
    NewsletterPage: {
      items: components['schemas']['NewsletterSummary'][];
      nextCursor: components['schemas']['NextCursor'];
    };
    Testimonial: {
      id: components['schemas']['Id'];
      lang: components['schemas']['LanguageCode'];
      text: string;
      originalText: string;
      originalLang: components['schemas']['LanguageCode'];
      productIds: components['schemas']['Id'][];
      photoUrls: string[];
      /** @description Each of photoUrls at about a phone's width */
      photoDisplayUrls: string[];
      /** @description The thumbnail of the first photo */
      thumbnailUrl: string | null;
      /** Format: date-time */
      publishedAt: string;
    };
    TestimonialPage: {
      items: components['schemas']['Testimonial'][];
      nextCursor: components['schemas']['NextCursor'];
    };
    AdviceEntry: {
      id: components['schemas']['Id'];
      lang: components['schemas']['LanguageCode'];
      question: string;
      /** @description Plain text */
      answer: string;
      /** Format: date-time */
      publishedAt: string;
    };
    AdvicePage: {
      items: components['schemas']['AdviceEntry'][];
      nextCursor: components['schemas']['NextCursor'];
    };
    Product: {
      id: components['schemas']['Id'];
      name: string;
      imageUrl: string;
      thumbnailUrl: string;
      /** @description Starts with "/" and is appended to the shop's URL */
      shopPath: string;
      /** @description An archived product is only named on testimonials */
      isArchived: boolean;
      imageGeometry: components['schemas']['ImageGeometry'];
    };
    /** @description In pixels of the full-size image; null while it is not measured */
    ImageGeometry: {
      width: number;
      height: number;
      isOpaque: boolean;
      /** @description The image without its transparent margins */
      contentBox: {
        left: number;
        top: number;
        width: number;
        height: number;
      };
    } | null;
    ProductList: {
      items: components['schemas']['Product'][];
    };
    Event: {
      id: components['schemas']['Id'];
      lang: components['schemas']['LanguageCode'];
      title: string;
      /** @description The IANA time zone in which the event takes place */
      timeZone: string;
      /** Format: date-time */
      startsAt: string;
      /** Format: date-time */
      endsAt: string | null;
      /** @description Null for an online event */
      location: string | null;
      description: string;
      registrationLinks: {
        label: string;
        url: string;
      }[];
    };
    EventList: {
      items: components['schemas']['Event'][];
    };
    ClaimTermList: {
      /** @description A trailing "*" on a word matches any ending */
      items: string[];
    };
    PublicProfile: {
      memberId: components['schemas']['MemberId'];
      displayName: string;
      photoUrl: string | null;
      referralUrl: string;
      verifiedSubdomain: components['schemas']['Subdomain'];
    };
    DevicePrefs: {
      /** @description False removes the registration */
      consent: boolean;
      topics: {
        news: boolean;
        events: boolean;
        advice: boolean;
      };
      /** @description Quiet hours include quietStart, exclude quietEnd and may cross midnight. The two times must differ. */
      quietEnabled: boolean;
      quietStart: components['schemas']['TimeOfDay'];
      quietEnd: components['schemas']['TimeOfDay'];
      lang: components['schemas']['LanguageCode'];
      /** @description An IANA time zone name, or an offset such as GMT+01:00 */
      timeZone: string;
    };
    Notification: {
      id: components['schemas']['Id'];
      topic: components['schemas']['NotificationTopic'];
      contentId: components['schemas']['Id'];
      title: string;
      body: string;
    };
    NotificationList: {
      items: components['schemas']['Notification'][];
    };
    Health: {
      /** @enum {string} */
      status: 'ok';
    };
    Problem: {
      title: string;
      status: number;
      /** @enum {string} */
      code:
        | 'invalid_request'
        | 'not_found'
        | 'newsletter_not_found'
        | 'advice_not_found'
        | 'event_not_found'
        | 'profile_not_found'
        | 'device_not_found'
        | 'method_not_allowed'
        | 'payload_too_large'
        | 'unsupported_media_type'
        | 'rate_limited'
        | 'internal_error'
        | 'database_unavailable';
      detail: string;
    };
  };
  responses: {
    /** @description A page in the language of Accept-Language */
    ErrorPage: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'text/html': unknown;
      };
    };
    /** @description An error */
    Problem: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/problem+json': components['schemas']['Problem'];
      };
    };
    /** @description An error, as a page for a client that prefers HTML */
    ProblemOrPage: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/problem+json': components['schemas']['Problem'];
        'text/html': unknown;
      };
    };
  };
  parameters: {
    Language: components['schemas']['LanguageCode'];
    /** @description Only items that readers of this language do not see */
    MissingLanguage: components['schemas']['LanguageCode'];
    /** @description The reader's language. An event is in it, or else in English, or else in its original, and a list holds only the events for that audience. Without it, every event is in its original. */
    EventLanguage: components['schemas']['LanguageCode'];
    /** @description Every whitespace-separated term must occur as a substring. Case, accents, hyphens, apostrophes and invisible characters are ignored, and do not count towards the minimum length. */
    SearchQuery: string;
    /** @description The previous page's nextCursor */
    Cursor: string;
    Limit: number;
    ContentId: string;
    /** @description The ID of the member who shared the page. It counts toward the rate limit of profiles. An unknown, malformed or rate-limited ID is ignored, as are undefined parameters. */
    SharingMember: string;
    DeviceId: string;
  };
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type LanguageCode = components['schemas']['LanguageCode'];
export type Id = components['schemas']['Id'];
export type MemberId = components['schemas']['MemberId'];
export type Subdomain = components['schemas']['Subdomain'];
export type TimeOfDay = components['schemas']['TimeOfDay'];
export type NotificationTopic = components['schemas']['NotificationTopic'];
export type NextCursor = components['schemas']['NextCursor'];
export type NewsletterSummary = components['schemas']['NewsletterSummary'];
export type Newsletter = components['schemas']['Newsletter'];
export type BodyMedia = components['schemas']['BodyMedia'];
export type NewsletterSummaryList =
  components['schemas']['NewsletterSummaryList'];
export type Topic = components['schemas']['Topic'];
export type TopicList = components['schemas']['TopicList'];
export type NewsletterPage = components['schemas']['NewsletterPage'];
export type Testimonial = components['schemas']['Testimonial'];
export type TestimonialPage = components['schemas']['TestimonialPage'];
export type AdviceEntry = components['schemas']['AdviceEntry'];
export type AdvicePage = components['schemas']['AdvicePage'];
export type Product = components['schemas']['Product'];
export type ImageGeometry = components['schemas']['ImageGeometry'];
export type ProductList = components['schemas']['ProductList'];
export type Event = components['schemas']['Event'];
export type EventList = components['schemas']['EventList'];
export type ClaimTermList = components['schemas']['ClaimTermList'];
export type PublicProfile = components['schemas']['PublicProfile'];
export type DevicePrefs = components['schemas']['DevicePrefs'];
export type Notification = components['schemas']['Notification'];
export type NotificationList = components['schemas']['NotificationList'];
export type Health = components['schemas']['Health'];
export type Problem = components['schemas']['Problem'];
export type ResponseErrorPage = components['responses']['ErrorPage'];
export type ResponseProblem = components['responses']['Problem'];
export type ResponseProblemOrPage = components['responses']['ProblemOrPage'];
export type ParameterLanguage = components['parameters']['Language'];
export type ParameterMissingLanguage =
  components['parameters']['MissingLanguage'];
export type ParameterEventLanguage = components['parameters']['EventLanguage'];
export type ParameterSearchQuery = components['parameters']['SearchQuery'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterLimit = components['parameters']['Limit'];
export type ParameterContentId = components['parameters']['ContentId'];
export type ParameterSharingMember = components['parameters']['SharingMember'];
export type ParameterDeviceId = components['parameters']['DeviceId'];
export type $defs = Record<string, never>;
export interface operations {
  listNewsletters: {
    parameters: {
      query: {
        lang: components['parameters']['Language'];
        /** @description Only items that readers of this language do not see */
        missingLang?: components['parameters']['MissingLanguage'];
        /** @description Only newsletters with exactly this topic */
        topic?: string;
        /** @description Every whitespace-separated term must occur as a substring. Case, accents, hyphens, apostrophes and invisible characters are ignored, and do not count towards the minimum length. */
        q?: components['parameters']['SearchQuery'];
        /** @description The previous page's nextCursor */
        cursor?: components['parameters']['Cursor'];
        limit?: components['parameters']['Limit'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of newsletters */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NewsletterPage'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  getNewsletter: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['ContentId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The newsletter with its body */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Newsletter'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  listNewsletterSummaries: {
    parameters: {
      query: {
        /** @description Comma-separated */
        ids: components['schemas']['Id'][];
        /** @description Every whitespace-separated term must occur as a substring. Case, accents, hyphens, apostrophes and invisible characters are ignored, and do not count towards the minimum length. */
        q?: components['parameters']['SearchQuery'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The summaries. Without q, an absent ID is withdrawn. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NewsletterSummaryList'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  listTopics: {
    parameters: {
      query: {
        lang: components['parameters']['Language'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The topics, by their newest newsletter */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TopicList'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  listTestimonials: {
    parameters: {
      query: {
        lang: components['parameters']['Language'];
        /** @description Only items that readers of this language do not see */
        missingLang?: components['parameters']['MissingLanguage'];
        /** @description Comma-separated. A testimonial matches when it has any of them. */
        productIds?: components['schemas']['Id'][];
        /** @description Every whitespace-separated term must occur as a substring. Case, accents, hyphens, apostrophes and invisible characters are ignored, and do not count towards the minimum length. */
        q?: components['parameters']['SearchQuery'];
        /** @description The previous page's nextCursor */
        cursor?: components['parameters']['Cursor'];
        limit?: components['parameters']['Limit'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of testimonials */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TestimonialPage'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  listAdvice: {
    parameters: {
      query: {
        lang: components['parameters']['Language'];
        /** @description Only items that readers of this language do not see */
        missingLang?: components['parameters']['MissingLanguage'];
        /** @description Every whitespace-separated term must occur as a substring. Case, accents, hyphens, apostrophes and invisible characters are ignored, and do not count towards the minimum length. */
        q?: components['parameters']['SearchQuery'];
        /** @description The previous page's nextCursor */
        cursor?: components['parameters']['Cursor'];
        limit?: components['parameters']['Limit'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description One page of advice entries */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AdvicePage'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  getAdviceEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['ContentId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The advice entry */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AdviceEntry'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  listProducts: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The products */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductList'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  listEvents: {
    parameters: {
      query?: {
        /** @description The reader's language. An event is in it, or else in English, or else in its original, and a list holds only the events for that audience. Without it, every event is in its original. */
        lang?: components['parameters']['EventLanguage'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The events */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['EventList'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  getEvent: {
    parameters: {
      query?: {
        /** @description The reader's language. An event is in it, or else in English, or else in its original, and a list holds only the events for that audience. Without it, every event is in its original. */
        lang?: components['parameters']['EventLanguage'];
      };
      header?: never;
      path: {
        id: components['parameters']['ContentId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The event */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Event'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  getEventCalendarFile: {
    parameters: {
      query?: {
        /** @description The reader's language. An event is in it, or else in English, or else in its original, and a list holds only the events for that audience. Without it, every event is in its original. */
        lang?: components['parameters']['EventLanguage'];
      };
      header?: never;
      path: {
        id: components['parameters']['ContentId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The file. Its UID is the same for every language and correction. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/calendar': unknown;
        };
      };
      '4XX': components['responses']['ProblemOrPage'];
      '5XX': components['responses']['ProblemOrPage'];
    };
  };
  listClaimTerms: {
    parameters: {
      query: {
        lang: components['parameters']['Language'];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The terms */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClaimTermList'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  getProfile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        /** @description Case-insensitive */
        memberId: components['schemas']['MemberId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The profile */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PublicProfile'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  deleteDevice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: components['parameters']['DeviceId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The device is not registered, whether or not it was before */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  putDevicePrefs: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: components['parameters']['DeviceId'];
      };
      cookie?: never;
    };
    /** @description At most 16 KB */
    requestBody: {
      content: {
        'application/json': components['schemas']['DevicePrefs'];
      };
    };
    responses: {
      /** @description The preferences are stored */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  listDeviceNotifications: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        deviceId: components['parameters']['DeviceId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The notifications */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationList'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  getMedia: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        fileName: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The file */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The requested range of the file */
      206: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
  getArticlePage: {
    parameters: {
      query?: {
        /** @description The ID of the member who shared the page. It counts toward the rate limit of profiles. An unknown, malformed or rate-limited ID is ignored, as are undefined parameters. */
        member?: components['parameters']['SharingMember'];
      };
      header?: never;
      path: {
        id: components['parameters']['ContentId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The article page */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': unknown;
        };
      };
      '4XX': components['responses']['ErrorPage'];
      '5XX': components['responses']['ErrorPage'];
    };
  };
  getEventPage: {
    parameters: {
      query?: {
        /** @description The ID of the member who shared the page. It counts toward the rate limit of profiles. An unknown, malformed or rate-limited ID is ignored, as are undefined parameters. */
        member?: components['parameters']['SharingMember'];
        /** @description A LanguageCode. Without one, Accept-Language applies. */
        lang?: string;
      };
      header?: never;
      path: {
        id: components['parameters']['ContentId'];
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The event page, also after the event has ended */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': unknown;
        };
      };
      '4XX': components['responses']['ErrorPage'];
      '5XX': components['responses']['ErrorPage'];
    };
  };
  getAppleAppSiteAssociation: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The file. It does not exist until it is configured. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      '4XX': components['responses']['Problem'];
    };
  };
  getAndroidAssetLinks: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The file. It does not exist until it is configured. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': unknown;
        };
      };
      '4XX': components['responses']['Problem'];
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The database responds */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      '4XX': components['responses']['Problem'];
      '5XX': components['responses']['Problem'];
    };
  };
}
