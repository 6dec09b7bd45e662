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
     * @description Empty during the device's quiet hours. Reading changes nothing, so the device records the IDs that it has displayed.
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
      coverUrl: string | null;
      thumbnailUrl: string | null;
      excerpt: string;
      /** @description A label in the newsletter's language; may be empty */
      topic: string;
    };
    Newsletter: components['schemas']['NewsletterSummary'] & {
      bodyMarkdown: string;
      /** @description The videos inside the body, then those that follow it */
      videoUrls: string[];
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
      /** @description Starts with "/" and is appended to the shop's address */
      shopPath: string;
    };
    ProductList: {
      items: components['schemas']['Product'][];
    };
    Event: {
      id: components['schemas']['Id'];
      title: string;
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
    PublicProfile: {
      memberId: components['schemas']['MemberId'];
      displayName: string;
      photoUrl: string | null;
      referralUrl: string;
      verifiedSubdomain: components['schemas']['Subdomain'];
    };
    DevicePrefs: {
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
      /** @description An IANA time zone name */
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
    /** @description An error */
    Problem: {
      headers: {
        [name: string]: unknown;
      };
      content: {
        'application/problem+json': components['schemas']['Problem'];
      };
    };
  };
  parameters: {
    Language: components['schemas']['LanguageCode'];
    /** @description Every whitespace-separated term must occur as a substring. Case, accents, hyphens, apostrophes and invisible characters are ignored, and do not count towards the minimum length. */
    SearchQuery: string;
    /** @description The previous page's nextCursor */
    Cursor: string;
    Limit: number;
    NewsletterId: string;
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
export type NewsletterPage = components['schemas']['NewsletterPage'];
export type Testimonial = components['schemas']['Testimonial'];
export type TestimonialPage = components['schemas']['TestimonialPage'];
export type AdviceEntry = components['schemas']['AdviceEntry'];
export type AdvicePage = components['schemas']['AdvicePage'];
export type Product = components['schemas']['Product'];
export type ProductList = components['schemas']['ProductList'];
export type Event = components['schemas']['Event'];
export type EventList = components['schemas']['EventList'];
export type PublicProfile = components['schemas']['PublicProfile'];
export type DevicePrefs = components['schemas']['DevicePrefs'];
export type Notification = components['schemas']['Notification'];
export type NotificationList = components['schemas']['NotificationList'];
export type Health = components['schemas']['Health'];
export type Problem = components['schemas']['Problem'];
export type ResponseProblem = components['responses']['Problem'];
export type ParameterLanguage = components['parameters']['Language'];
export type ParameterSearchQuery = components['parameters']['SearchQuery'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterLimit = components['parameters']['Limit'];
export type ParameterNewsletterId = components['parameters']['NewsletterId'];
export type ParameterDeviceId = components['parameters']['DeviceId'];
export type $defs = Record<string, never>;
export interface operations {
  listNewsletters: {
    parameters: {
      query: {
        lang: components['parameters']['Language'];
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
      default: components['responses']['Problem'];
    };
  };
  getNewsletter: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['NewsletterId'];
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
      default: components['responses']['Problem'];
    };
  };
  listTestimonials: {
    parameters: {
      query: {
        lang: components['parameters']['Language'];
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
      default: components['responses']['Problem'];
    };
  };
  listAdvice: {
    parameters: {
      query: {
        lang: components['parameters']['Language'];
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
      default: components['responses']['Problem'];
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
      default: components['responses']['Problem'];
    };
  };
  listEvents: {
    parameters: {
      query?: never;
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
      default: components['responses']['Problem'];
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
      default: components['responses']['Problem'];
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
      default: components['responses']['Problem'];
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
      default: components['responses']['Problem'];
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
      default: components['responses']['Problem'];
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
      default: components['responses']['Problem'];
    };
  };
  getArticlePage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: components['parameters']['NewsletterId'];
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
      /** @description A page that says the article is not available */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': unknown;
        };
      };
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
      /** @description The database answers */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      default: components['responses']['Problem'];
    };
  };
}
