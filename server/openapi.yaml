openapi: 3.0.3
info:
  title: Tilia API
  version: 1.1.0
  description: >-
    Published content, public member profiles and the device registry. No call
    takes a credential. A media URL that starts with "/" is relative to the
    API's origin.
servers:
  - url: /
security: []
paths:
  /newsletters:
    get:
      operationId: listNewsletters
      summary: Published newsletters in one language, newest first, without bodies
      parameters:
        - $ref: '#/components/parameters/Language'
        - $ref: '#/components/parameters/MissingLanguage'
        - name: topic
          in: query
          description: Only newsletters with exactly this topic
          allowReserved: true
          schema:
            type: string
            minLength: 1
            maxLength: 100
            pattern: '^[^\x00]*$'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of newsletters
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsletterPage'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /newsletters/{id}:
    get:
      operationId: getNewsletter
      summary: One language version of a published newsletter
      parameters:
        - $ref: '#/components/parameters/ContentId'
      responses:
        '200':
          description: The newsletter with its body
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Newsletter'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /newsletter-summaries:
    get:
      operationId: listNewsletterSummaries
      summary: Those of the given newsletter versions that are published
      parameters:
        - name: ids
          in: query
          required: true
          description: Comma-separated
          style: form
          explode: false
          allowReserved: true
          schema:
            type: array
            minItems: 1
            maxItems: 50
            items:
              $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/SearchQuery'
      responses:
        '200':
          description: The summaries. Without q, an absent ID is withdrawn.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsletterSummaryList'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /topics:
    get:
      operationId: listTopics
      summary: The topics of the published newsletters in one language
      parameters:
        - $ref: '#/components/parameters/Language'
      responses:
        '200':
          description: The topics, by their newest newsletter
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TopicList'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /testimonials:
    get:
      operationId: listTestimonials
      summary: Published testimonials in one language, newest first
      parameters:
        - $ref: '#/components/parameters/Language'
        - $ref: '#/components/parameters/MissingLanguage'
        - name: productIds
          in: query
          description: Comma-separated. A testimonial matches when it has any of them.
          style: form
          explode: false
          allowReserved: true
          schema:
            type: array
            maxItems: 100
            items:
              $ref: '#/components/schemas/Id'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of testimonials
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TestimonialPage'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /advice:
    get:
      operationId: listAdvice
      summary: Published questions and answers in one language, newest first
      parameters:
        - $ref: '#/components/parameters/Language'
        - $ref: '#/components/parameters/MissingLanguage'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of advice entries
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdvicePage'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /advice/{id}:
    get:
      operationId: getAdviceEntry
      summary: One language version of a published question and answer
      parameters:
        - $ref: '#/components/parameters/ContentId'
      responses:
        '200':
          description: The advice entry
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdviceEntry'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /products:
    get:
      operationId: listProducts
      summary: All products, by name
      responses:
        '200':
          description: The products
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductList'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /events:
    get:
      operationId: listEvents
      summary: The next 50 published events that have not ended, by start time
      parameters:
        - $ref: '#/components/parameters/EventLanguage'
      responses:
        '200':
          description: The events
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventList'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /events/{id}:
    get:
      operationId: getEvent
      summary: A published event, also after its end and outside its audience
      parameters:
        - $ref: '#/components/parameters/ContentId'
        - $ref: '#/components/parameters/EventLanguage'
      responses:
        '200':
          description: The event
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /events/{id}/calendar.ics:
    get:
      operationId: getEventCalendarFile
      summary: A published event as an iCalendar file, with times in UTC
      parameters:
        - $ref: '#/components/parameters/ContentId'
        - $ref: '#/components/parameters/EventLanguage'
      responses:
        '200':
          description: The file. Its UID is the same for every language and correction.
          content:
            text/calendar: {}
        4XX:
          $ref: '#/components/responses/ProblemOrPage'
        5XX:
          $ref: '#/components/responses/ProblemOrPage'
  /claim-terms:
    get:
      operationId: listClaimTerms
      summary: The words and phrases of one language that suggest a health or income claim
      parameters:
        - $ref: '#/components/parameters/Language'
      responses:
        '200':
          description: The terms
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClaimTermList'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /profiles/{memberId}:
    get:
      operationId: getProfile
      summary: A member's public profile, under its own rate limit
      parameters:
        - name: memberId
          in: path
          required: true
          description: Case-insensitive
          schema:
            $ref: '#/components/schemas/MemberId'
      responses:
        '200':
          description: The profile
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicProfile'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /devices/{deviceId}:
    delete:
      operationId: deleteDevice
      summary: Removes a device's registration
      parameters:
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '204':
          description: The device is not registered, whether or not it was before
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /devices/{deviceId}/prefs:
    put:
      operationId: putDevicePrefs
      summary: Registers a device, or replaces its preferences
      parameters:
        - $ref: '#/components/parameters/DeviceId'
      requestBody:
        required: true
        description: At most 16 KB
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DevicePrefs'
      responses:
        '204':
          description: The preferences are stored
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /devices/{deviceId}/notifications:
    get:
      operationId: listDeviceNotifications
      summary: The device's notifications of the last 7 days, oldest first
      description: >-
        Empty during the device's quiet hours. Reading consumes nothing, so the
        device records the IDs that it has displayed. A change of language
        restarts the subscriptions. A device is removed after 180 days without
        a request.
      parameters:
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The notifications
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationList'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /media/{fileName}:
    get:
      operationId: getMedia
      summary: An immutable image or video; supports range requests
      parameters:
        - name: fileName
          in: path
          required: true
          schema:
            type: string
      responses:
        '200':
          description: The file
        '206':
          description: The requested range of the file
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
  /articles/{id}:
    get:
      operationId: getArticlePage
      summary: A published newsletter as a public web page with Open Graph tags
      parameters:
        - $ref: '#/components/parameters/ContentId'
        - $ref: '#/components/parameters/SharingMember'
      responses:
        '200':
          description: The article page
          content:
            text/html: {}
        4XX:
          $ref: '#/components/responses/ErrorPage'
        5XX:
          $ref: '#/components/responses/ErrorPage'
  /invitations/{id}:
    get:
      operationId: getEventPage
      summary: A published event as a public web page with Open Graph tags
      parameters:
        - $ref: '#/components/parameters/ContentId'
        - $ref: '#/components/parameters/SharingMember'
        - name: lang
          in: query
          description: A LanguageCode. Without one, Accept-Language applies.
          schema:
            type: string
      responses:
        '200':
          description: The event page, also after the event has ended
          content:
            text/html: {}
        4XX:
          $ref: '#/components/responses/ErrorPage'
        5XX:
          $ref: '#/components/responses/ErrorPage'
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: Lets the iOS app open the public pages
      responses:
        '200':
          description: The file. It does not exist until it is configured.
          content:
            application/json: {}
        4XX:
          $ref: '#/components/responses/Problem'
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssetLinks
      summary: Lets the Android app open the public pages
      responses:
        '200':
          description: The file. It does not exist until it is configured.
          content:
            application/json: {}
        4XX:
          $ref: '#/components/responses/Problem'
  /health:
    get:
      operationId: getHealth
      summary: Whether the server can reach its database
      responses:
        '200':
          description: The database responds
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        4XX:
          $ref: '#/components/responses/Problem'
        5XX:
          $ref: '#/components/responses/Problem'
components:
  parameters:
    Language:
      name: lang
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/LanguageCode'
    MissingLanguage:
      name: missingLang
      in: query
      description: Only items that readers of this language do not see
      schema:
        $ref: '#/components/schemas/LanguageCode'
    EventLanguage:
      name: lang
      in: query
      description: >-
        The reader's language. An event is in it, or else in English, or else in
        its original, and a list holds only the events for that audience. Without
        it, every event is in its original.
      schema:
        $ref: '#/components/schemas/LanguageCode'
    SearchQuery:
      name: q
      in: query
      description: >-
        Every whitespace-separated term must occur as a substring. Case, accents,
        hyphens, apostrophes and invisible characters are ignored, and do not
        count towards the minimum length.
      # Without it the validator rejects "+", which is how axios encodes a space.
      allowReserved: true
      schema:
        type: string
        minLength: 2
        maxLength: 100
    Cursor:
      name: cursor
      in: query
      description: The previous page's nextCursor
      schema:
        type: string
        maxLength: 100
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 50
        default: 20
    ContentId:
      name: id
      in: path
      required: true
      schema:
        type: string
    SharingMember:
      name: member
      in: query
      description: >-
        The ID of the member who shared the page. It counts toward the rate limit
        of profiles. An unknown, malformed or rate-limited ID is ignored, as are
        undefined parameters.
      schema:
        type: string
    DeviceId:
      name: deviceId
      in: path
      required: true
      schema:
        type: string
        pattern: '^[A-Za-z0-9_-]{8,128}$'
  responses:
    ErrorPage:
      description: A page in the language of Accept-Language
      content:
        text/html: {}
    Problem:
      description: An error
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    ProblemOrPage:
      description: An error, as a page for a client that prefers HTML
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
        text/html: {}
  schemas:
    LanguageCode:
      type: string
      # prettier-ignore
      enum: [bg, cs, da, de, el, en, es, et, fi, fr, hr, hu, it, lt, lv, nb, nl, pl, pt, ro, ru, sk, sl, sv, uk]
    Id:
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    MemberId:
      type: string
      pattern: '^[A-Za-z0-9]{4,20}$'
    Subdomain:
      type: string
      nullable: true
      pattern: '^[a-z0-9-]{3,30}$'
    TimeOfDay:
      type: string
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    NotificationTopic:
      type: string
      enum: [news, events, advice]
    NextCursor:
      type: string
      nullable: true
      description: Null on the last page
    NewsletterSummary:
      type: object
      required:
        - id
        - lang
        - title
        - publishedAt
        - updatedAt
        - coverUrl
        - coverDisplayUrl
        - thumbnailUrl
        - excerpt
        - topic
      properties:
        id:
          $ref: '#/components/schemas/Id'
        lang:
          $ref: '#/components/schemas/LanguageCode'
        title: {type: string}
        publishedAt: {type: string, format: date-time}
        updatedAt:
          type: string
          format: date-time
          description: The last change to the newsletter, in any language
        coverUrl: {type: string, nullable: true}
        coverDisplayUrl:
          type: string
          nullable: true
          description: The cover at about a phone's width
        thumbnailUrl: {type: string, nullable: true}
        excerpt: {type: string}
        topic:
          type: string
          description: A label in the newsletter's language; may be empty
    Newsletter:
      allOf:
        - $ref: '#/components/schemas/NewsletterSummary'
        - type: object
          required: [bodyMarkdown, videoUrls, media]
          properties:
            bodyMarkdown: {type: string}
            videoUrls:
              type: array
              description: The videos inside the body, then those that follow it
              items: {type: string}
            media:
              type: array
              description: The photos and videos of the body
              items:
                $ref: '#/components/schemas/BodyMedia'
    BodyMedia:
      type: object
      required: [url, displayUrl, width, height]
      properties:
        url:
          type: string
          description: The target in bodyMarkdown, which is the full size
        displayUrl:
          type: string
          description: A photo at about a phone's width; equal to url for a video
        width:
          type: integer
          nullable: true
          description: In pixels, as displayed; null when unknown
        height: {type: integer, nullable: true}
    NewsletterSummaryList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewsletterSummary'
    Topic:
      type: object
      required: [topic, articleCount, thumbnailUrl]
      properties:
        topic: {type: string}
        articleCount: {type: integer}
        thumbnailUrl:
          type: string
          nullable: true
          description: The newest cover of the topic
    TopicList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
    NewsletterPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewsletterSummary'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Testimonial:
      type: object
      additionalProperties: false
      required:
        - id
        - lang
        - text
        - originalText
        - originalLang
        - productIds
        - photoUrls
        - photoDisplayUrls
        - thumbnailUrl
        - publishedAt
      properties:
        id:
          $ref: '#/components/schemas/Id'
        lang:
          $ref: '#/components/schemas/LanguageCode'
        text: {type: string}
        originalText: {type: string}
        originalLang:
          $ref: '#/components/schemas/LanguageCode'
        productIds:
          type: array
          items:
            $ref: '#/components/schemas/Id'
        photoUrls:
          type: array
          items: {type: string}
        photoDisplayUrls:
          type: array
          description: Each of photoUrls at about a phone's width
          items: {type: string}
        thumbnailUrl:
          type: string
          nullable: true
          description: The thumbnail of the first photo
        publishedAt: {type: string, format: date-time}
    TestimonialPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Testimonial'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    AdviceEntry:
      type: object
      additionalProperties: false
      required: [id, lang, question, answer, publishedAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        lang:
          $ref: '#/components/schemas/LanguageCode'
        question: {type: string}
        answer:
          type: string
          description: Plain text
        publishedAt: {type: string, format: date-time}
    AdvicePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AdviceEntry'
        nextCursor:
          $ref: '#/components/schemas/NextCursor'
    Product:
      type: object
      additionalProperties: false
      required:
        [id, name, imageUrl, thumbnailUrl, shopPath, isArchived, imageGeometry]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name: {type: string}
        imageUrl: {type: string}
        thumbnailUrl: {type: string}
        shopPath:
          type: string
          description: Starts with "/" and is appended to the shop's URL
        isArchived:
          type: boolean
          description: An archived product is only named on testimonials
        imageGeometry:
          $ref: '#/components/schemas/ImageGeometry'
    ImageGeometry:
      type: object
      nullable: true
      description: In pixels of the full-size image; null while it is not measured
      required: [width, height, isOpaque, contentBox]
      properties:
        width: {type: integer}
        height: {type: integer}
        isOpaque: {type: boolean}
        contentBox:
          type: object
          description: The image without its transparent margins
          required: [left, top, width, height]
          properties:
            left: {type: integer}
            top: {type: integer}
            width: {type: integer}
            height: {type: integer}
    ProductList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Product'
    Event:
      type: object
      additionalProperties: false
      required:
        - id
        - lang
        - title
        - timeZone
        - startsAt
        - endsAt
        - location
        - description
        - registrationLinks
      properties:
        id:
          $ref: '#/components/schemas/Id'
        lang:
          $ref: '#/components/schemas/LanguageCode'
        title: {type: string}
        timeZone:
          type: string
          description: The IANA time zone in which the event takes place
        startsAt: {type: string, format: date-time}
        endsAt: {type: string, format: date-time, nullable: true}
        location:
          type: string
          nullable: true
          description: Null for an online event
        description: {type: string}
        registrationLinks:
          type: array
          items:
            type: object
            required: [label, url]
            properties:
              label: {type: string}
              url: {type: string}
    EventList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Event'
    ClaimTermList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          description: A trailing "*" on a word matches any ending
          items: {type: string}
    PublicProfile:
      type: object
      additionalProperties: false
      required:
        [memberId, displayName, photoUrl, referralUrl, verifiedSubdomain]
      properties:
        memberId:
          $ref: '#/components/schemas/MemberId'
        displayName: {type: string}
        photoUrl: {type: string, nullable: true}
        referralUrl: {type: string}
        verifiedSubdomain:
          $ref: '#/components/schemas/Subdomain'
    DevicePrefs:
      type: object
      additionalProperties: false
      required:
        [consent, topics, quietEnabled, quietStart, quietEnd, lang, timeZone]
      properties:
        consent:
          type: boolean
          description: False removes the registration
        topics:
          type: object
          additionalProperties: false
          required: [news, events, advice]
          properties:
            news: {type: boolean}
            events: {type: boolean}
            advice: {type: boolean}
        quietEnabled:
          type: boolean
          description: >-
            Quiet hours include quietStart, exclude quietEnd and may cross
            midnight. The two times must differ.
        quietStart:
          $ref: '#/components/schemas/TimeOfDay'
        quietEnd:
          $ref: '#/components/schemas/TimeOfDay'
        lang:
          $ref: '#/components/schemas/LanguageCode'
        timeZone:
          type: string
          description: An IANA time zone name, or an offset such as GMT+01:00
          maxLength: 64
    Notification:
      type: object
      additionalProperties: false
      required: [id, topic, contentId, title, body]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        topic:
          $ref: '#/components/schemas/NotificationTopic'
        contentId:
          $ref: '#/components/schemas/Id'
        title: {type: string}
        body: {type: string}
    NotificationList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string, enum: [ok]}
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: {type: string}
        status: {type: integer}
        code:
          type: string
          enum:
            - invalid_request
            - not_found
            - newsletter_not_found
            - advice_not_found
            - event_not_found
            - profile_not_found
            - device_not_found
            - method_not_allowed
            - payload_too_large
            - unsupported_media_type
            - rate_limited
            - internal_error
            - database_unavailable
        detail: {type: string}
