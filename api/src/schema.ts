// Written by `npm run api` from the server. Do not edit.
export interface paths {
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The account's details */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Account'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    /** Delete the account and all of the family's data */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    /** Change the parent's name or their notices */
    patch: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AccountChange'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Account'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    trace?: never;
  };
  '/account/devices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The account's signed-in devices */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['SignedInDevice'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/devices/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Sign a device out */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download all of the family's data */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/zip': unknown;
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/export/link': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Get a one-use address for that download */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ExportLink'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/name': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** What the children call their parent */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ParentName'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/notice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The facts in the notice that Parent Setup shows */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ConsentNotice'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/push': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Send the parent's notices to this device */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['PushEnrolment'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    post?: never;
    /** Stop sending notices to this device */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/setup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Set the parent's name and PIN, and record their consent */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ParentSetup'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ParentToken'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/apple/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Where Apple reports changes to an Apple Account */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AppleAccountNotification'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/browser/callback': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Where the provider sends the browser */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/x-www-form-urlencoded': components['schemas']['ProviderAnswer'];
        };
      };
      responses: {
        /** @description Done */
        303: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description Done */
        410: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'text/html': unknown;
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/browser/finish': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Swap the browser's one-time code for the ID token */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['BrowserFinish'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ProviderProof'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/browser/start': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Begin a sign-in in the browser */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['BrowserStart'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['BrowserSignIn'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in afresh on a signed-in device, as a PIN reset needs */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['SignInRequest'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/email/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mail a sign-in code */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['EmailCodeRequest'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/email/sign-in': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in with a mailed code */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['EmailSignIn'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SignedIn'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/nonce': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Get a single-use nonce to put in an ID token */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['NewNonce'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/providers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The ways to sign in that this server offers */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Providers'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/renew': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Give this device's session another 30 days */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SignedIn'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-in': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in with an ID token */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['SignInRequest'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SignedIn'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign this device out */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List whom the child has blocked */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['Block'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    /** Block a child and their family */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['NewBlock'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/blocks/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Lift a block that the child made */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/children': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The account's children */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['ChildProfile'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    /** Add a child */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['NewChild'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ChildProfile'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/children/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete a child, with their stories, friendships, likes and comments */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    /** Change a child's profile or switches */
    patch: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ChildChange'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ChildProfile'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    trace?: never;
  };
  '/children/{id}/stories': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the stories of a child that one may read */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['StoryCard'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/comments/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove one's own comment, or any on one's story */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/comments/{id}/decision': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approve, decline or remove, as either parent */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ParentDecision'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/drafts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the versions of all of one's own stories */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['DraftList'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/explore': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List stories shared with everyone, newest first */
    get: {
      parameters: {
        query?: {
          cursor?: components['schemas']['Cursor'];
          genre?: components['schemas']['Genre'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['StoryCard'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/exports/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download an export by its one-use address */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/zip': unknown;
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/friend-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the requests that the child can answer */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['FriendRequest'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    /** Ask to be friends; the request goes to the child's parent */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['FriendHandle'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['FriendRequest'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/friend-requests/{id}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Accept a request */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/friend-requests/{id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Take back the child's own request */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/friend-requests/{id}/decision': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approve or decline, as either child's parent */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ParentDecision'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/friend-requests/{id}/reject': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reject a request */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/friend-search': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Find a child by their exact handle */
    get: {
      parameters: {
        query: {
          handle: components['schemas']['Handle'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['FoundChild'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/friends': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the child's friends */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['Friend'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/friends/{childId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Show a friend */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          childId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Friend'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    /** End a friendship */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          childId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/handle-suggestion': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** A free handle that says nothing about the child */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['HandleSuggestion'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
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
    /** Check that the server and its database answer */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Health'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/illustrations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** How a picture is coming along */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Illustration'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    /** Discard a picture. Its slot stays used */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/openapi.json': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Describe every route */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': unknown;
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/approvals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the stories that wait, oldest first */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['FamilyStoryCard'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/children/{id}/blocks': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a child's blocks for their parent */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['Block'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    /** Block someone on a child's behalf */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['NewBlock'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/children/{id}/blocks/{blockId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Lift one of a child's blocks */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
          blockId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/children/{id}/comments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List comments by a child and on their stories */
    get: {
      parameters: {
        query?: {
          cursor?: components['schemas']['Cursor'];
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['FamilyComment'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/children/{id}/friends': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a child's friends for their parent */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['Friend'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/children/{id}/friends/{childId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** End a child's friendship */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
          childId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/children/{id}/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Report on a child's behalf */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['NewReport'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/children/{id}/stories': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List all of a child's stories */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['FamilyStoryCard'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/comment-decisions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Decide on several comments at once */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['CommentDecisions'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['DecidedComments'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/comments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the comments that wait for the parent, oldest first */
    get: {
      parameters: {
        query?: {
          cursor?: components['schemas']['Cursor'];
        };
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['FamilyComment'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/dashboard': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The badge count of each dashboard tab */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Dashboard'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/friend-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the requests that wait for the parent */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['WaitingFriendRequest'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/lock': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** End this device's parent tokens */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/pin': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Change the PIN */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['PinEntry'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/pin-reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** What resetting the PIN will take on this device */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['PinResetSteps'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    /** Set a new PIN with the mailed code */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['PinReset'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ParentToken'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/pin-reset/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mail a code to reset the PIN */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/stories/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a child's story, in any status */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Story'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    /** Delete a child's story */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/stories/{id}/saved': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a child's saved words */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['SavedWords'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/parent/unlock': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Swap the PIN for a parent token */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['PinEntry'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['ParentToken'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pictures/{storyId}/{id}/page.webp': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** A picture at page size */
    get: {
      parameters: {
        query?: {
          pass?: string;
        };
        header?: never;
        path: {
          storyId: string;
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'image/webp': unknown;
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pictures/{storyId}/{id}/thumbnail.webp': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** A picture's thumbnail */
    get: {
      parameters: {
        query?: {
          pass?: string;
        };
        header?: never;
        path: {
          storyId: string;
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'image/webp': unknown;
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Report a story, comment, profile or picture */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['NewReport'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sent-friend-requests': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the child's own requests that are still open */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['FriendRequest'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sharing-settings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Show how far the operator has opened Explore */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SharingSettings'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read a story */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Story'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    /** Delete one's own draft or approved story */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/comments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a story's comments, newest first */
    get: {
      parameters: {
        query?: {
          cursor?: components['schemas']['Cursor'];
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['Comment'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    /** Write a comment; it goes to the child's parent */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['NewComment'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Comment'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/decision': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Approve or decline a waiting story */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['StoryDecision'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/draft': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Fetch one's own story as cells */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['DraftReply'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/illustrations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Every picture asked for, and the words sent */
    get: {
      parameters: {
        query?: {
          cursor?: components['schemas']['Cursor'];
        };
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['Illustration'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    /** Start painting a picture for a page */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['NewIllustration'];
        };
      };
      responses: {
        /** @description Done */
        202: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Illustration'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/like': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Like a story */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Reactions'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    post?: never;
    /** Take a like back */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Reactions'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/pages/{pageId}/prompt': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** What Generate would send for a page */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
          pageId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['PromptPreview'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/reactions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Show a story's likes, and what the child may add */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Reactions'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/review': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Review a waiting or approved story */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Review'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/saved': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a story's saved words */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': {
              items: components['schemas']['SavedWords'][];
              next?: components['schemas']['Cursor'];
            };
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/saved/{savedId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Throw saved words away */
    delete: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
          savedId: string;
        };
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/submit': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send a draft to the parent */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['SubmitRequest'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['DraftReply'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/sync': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create a story or change its cells */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['SyncRequest'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SyncReply'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/take-back': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Make a waiting story a draft again */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['TakeBackRequest'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['DraftReply'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}/visibility': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Change who reads an approved story */
    put: {
      parameters: {
        query?: never;
        header?: never;
        path: {
          id: string;
        };
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AudienceChange'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** The family's subscription */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Subscription'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/apple/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Where the App Store reports changes */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['AppStoreNotification'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/google/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Where Google Play reports changes */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['PlayNotification'];
        };
      };
      responses: {
        /** @description Done */
        204: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/offer': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** What can be bought, and where */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['SubscriptionOffer'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/receipts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Deliver a store's receipt */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody: {
        content: {
          'application/json': components['schemas']['ReceiptDelivery'];
        };
      };
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Subscription'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/restore': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Ask the stores again about the family's purchases */
    post: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        200: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/json': components['schemas']['Subscription'];
          };
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/ws': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Open a WebSocket of live events. Its first message is {token} */
    get: {
      parameters: {
        query?: never;
        header?: never;
        path?: never;
        cookie?: never;
      };
      requestBody?: never;
      responses: {
        /** @description Done */
        101: {
          headers: {
            [name: string]: unknown;
          };
          content?: never;
        };
        /** @description A refusal, told apart by its `code` */
        default: {
          headers: {
            [name: string]: unknown;
          };
          content: {
            'application/problem+json': components['schemas']['Problem'];
          };
        };
      };
    };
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
    Account: {
      consentVersion: string;
      consentedAt: components['schemas']['Time'];
      createdAt: components['schemas']['Time'];
      displayName: components['schemas']['DisplayName'];
      email: string | null;
      /** Format: uuid */
      id: string;
      noticesByMail: boolean;
      provider: components['schemas']['Provider'];
    };
    AccountChange: {
      displayName?: components['schemas']['DisplayName'] | null;
      noticesByMail?: boolean | null;
    };
    AppStoreNotification: {
      signedPayload: string;
    };
    AppleAccountNotification: {
      payload: components['schemas']['ProviderToken'];
    };
    ArtName: string;
    AudienceChange: {
      visibility: components['schemas']['Visibility'];
    };
    AvatarKind: string;
    Badges: {
      /** Format: int32 */
      approvals: number;
      children: components['schemas']['ChildCount'];
      /** Format: int32 */
      comments: number;
      /** Format: int32 */
      friendRequests: number;
      /**
       * Format: int32
       * @description 1 if the subscription has expired, or the trial ends within three days.
       */
      subscription: number;
    };
    BirthYear: number;
    Block: {
      blocked: components['schemas']['Person'] | null;
      /** @description The child cannot lift it: the parent made it, or a sibling whose profile is deleted. */
      byParent: boolean;
      createdAt: components['schemas']['Time'];
      /** Format: uuid */
      id: string;
    };
    BrowserFinish: {
      code: string;
      verifier: string;
    };
    BrowserSignIn: {
      /** @description Comes back in the return address, beside `code` or `error`. */
      state: string;
      url: string;
      verifier: string;
    };
    BrowserStart: {
      provider: components['schemas']['Provider'];
      returnUrl: components['schemas']['ReturnUrl'];
    };
    /** @description The part of a card that is the same for every reader, for as long as a story stays approved. */
    CardFace: {
      approvedAt: components['schemas']['Time'] | null;
      author: components['schemas']['Person'];
      genre: components['schemas']['Genre'];
      /** Format: uuid */
      id: string;
      language: string;
      pageCount: components['schemas']['PageCount'];
      theme: components['schemas']['Theme'];
      title: string;
    };
    /** @description A `Character` after cleaning, which can lengthen its words past a character's limits. */
    CastMember: {
      /** Format: int32 */
      age: number;
      emotion: components['schemas']['Emotion'];
      look: components['schemas']['Look'] | null;
      name: string;
      trait: string | null;
    };
    /** @description What the editor was showing, and what the cell is now. Null means absent. */
    CellChange: {
      now?: unknown;
      was?: unknown;
    };
    ChangedCell: {
      /** @description The approved text. Null for a new cell, and for one that holds no text. */
      before: string | null;
      key: string;
    };
    Character: {
      age: components['schemas']['CharacterAge'];
      emotion: components['schemas']['Emotion'];
      look?: components['schemas']['Look'];
      name: components['schemas']['CharacterName'];
      trait?: components['schemas']['CharacterTrait'];
    };
    CharacterAge: number;
    CharacterCount: number;
    /** @enum {string} */
    CharacterField: 'name' | 'trait';
    CharacterName: string;
    CharacterTrait: string;
    /** @description What is left out stays as it is. */
    ChildChange: {
      avatarColor?: components['schemas']['Color'] | null;
      avatarKind?: components['schemas']['AvatarKind'] | null;
      birthYear?: components['schemas']['BirthYear'] | null;
      handle?: components['schemas']['Handle'] | null;
      nickname?: components['schemas']['Nickname'] | null;
      switches?: components['schemas']['Switches'] | null;
    };
    ChildCount: number;
    ChildProfile: {
      avatarColor: components['schemas']['Color'];
      avatarKind: components['schemas']['AvatarKind'] | null;
      birthYear: components['schemas']['BirthYear'];
      commentsOn: boolean;
      createdAt: components['schemas']['Time'];
      exploreOn: boolean;
      friendRequests: components['schemas']['FriendRequestRule'];
      handle: components['schemas']['Handle'];
      /** Format: uuid */
      id: string;
      nickname: components['schemas']['Nickname'];
      picturesOn: boolean;
    };
    Color: string;
    Comment: {
      createdAt: components['schemas']['Time'];
      /** Format: uuid */
      id: string;
      mayRemove: boolean;
      nextParent: components['schemas']['NextParent'] | null;
      status: components['schemas']['CommentStatus'];
      text: string;
      writer: components['schemas']['Person'];
    };
    CommentDecisions: {
      decision: components['schemas']['Decision'];
      ids: string[];
    };
    /** @enum {string} */
    CommentStatus: 'pending' | 'visible' | 'removed';
    CommentText: string;
    ConsentNotice: {
      /** @description Null when pictures are painted on the operator's own servers. */
      outsidePainter: string | null;
      version: string;
    };
    Coordinate: number;
    Cursor: string;
    Dashboard: {
      badges: components['schemas']['Badges'];
    };
    DecidedComments: {
      /** @description Those that are gone, or can no longer be approved. The others are decided. */
      skipped: string[];
    };
    /** @enum {string} */
    Decision: 'approve' | 'decline';
    DeclineNote: string;
    DeviceName: string;
    DisplayName: string;
    Draft: {
      cells: {
        [key: string]: unknown;
      };
      /** @description Null unless the story was declined. The note itself may be empty. */
      declineNote: string | null;
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      imagesUsed: number;
      /** @description Made past the free plan's one story: it cannot be sent or illustrated until there is room. */
      overLimit: boolean;
      /** @description Every picture that is ready or being painted, oldest first. */
      pictures: components['schemas']['DraftPicture'][];
      /** Format: int32 */
      savedCount: number;
      status: components['schemas']['StoryStatus'];
      /** Format: uuid */
      submissionId: string | null;
      updatedAt: components['schemas']['Time'];
      /**
       * Format: int32
       * @description Rises with every change.
       */
      version: number;
      visibility: components['schemas']['Visibility'];
    };
    DraftList: {
      /** @description False when a new story would be past the free plan's limit. */
      canCreate: boolean;
      /** Format: uuid */
      epoch: string;
      items: components['schemas']['DraftVersion'][];
    };
    DraftPicture: {
      /** Format: uuid */
      id: string;
      /**
       * Format: uuid
       * @description The page it was painted for. The `image/` cells say which page shows it.
       */
      pageId: string;
      source: components['schemas']['PictureSource'] | null;
      status: components['schemas']['DraftPictureStatus'];
      thumbnailUrl: string | null;
      /** @description Ready, but neither put on a page nor discarded yet. */
      undecided: boolean;
      url: string | null;
    };
    /** @enum {string} */
    DraftPictureStatus: 'generating' | 'ready';
    DraftReply: {
      /**
       * Format: uuid
       * @description Changes when the server is restored from a backup.
       */
      epoch: string;
      story: components['schemas']['Draft'];
    };
    DraftVersion: {
      /** Format: uuid */
      id: string;
      overLimit: boolean;
      /** Format: int32 */
      version: number;
    };
    Drawing: {
      backdrop: components['schemas']['ArtName'] | null;
      items: components['schemas']['DrawingItem'][];
    };
    DrawingItem:
      | {
          color: components['schemas']['Color'];
          /** @description x, y, x, y, and so on. */
          points: components['schemas']['Coordinate'][];
          size: components['schemas']['ItemSize'];
          /** @enum {string} */
          type: 'stroke';
        }
      | {
          name: components['schemas']['ArtName'];
          size: components['schemas']['ItemSize'];
          /** @enum {string} */
          type: 'sticker';
          x: components['schemas']['Coordinate'];
          y: components['schemas']['Coordinate'];
        }
      | {
          /** Format: uuid */
          characterId: string;
          size: components['schemas']['ItemSize'];
          /** @enum {string} */
          type: 'character';
          x: components['schemas']['Coordinate'];
          y: components['schemas']['Coordinate'];
        };
    DrawingPoints: number;
    EmailAddress: string;
    EmailCodeRequest: {
      email: components['schemas']['EmailAddress'];
    };
    EmailSignIn: {
      code: components['schemas']['MailedCode'];
      deviceName?: components['schemas']['DeviceName'] | null;
      email: components['schemas']['EmailAddress'];
    };
    /** @enum {string} */
    Emotion: 'happy' | 'sad' | 'brave' | 'scared' | 'angry' | 'curious' | 'silly';
    /** @enum {string} */
    Event:
      | 'approval_needed'
      | 'story_decided'
      | 'friend_request'
      | 'comment_pending'
      | 'story_changed'
      | 'illustration_done'
      | 'account_changed'
      | 'sharing_changed';
    /** @enum {string} */
    ExploreMode: 'on' | 'read_only' | 'off';
    ExportLink: {
      path: string;
    };
    FamilyComment: components['schemas']['Comment'] & {
      /** @description It waits for this parent, and its writer may still comment there. */
      mayApprove: boolean;
      owner: components['schemas']['Person'];
      /** Format: uuid */
      storyId: string;
      /** @description Null when the parent's child can no longer read the story. */
      storyTitle: string | null;
    };
    /** @description A card with what only the author's parent is told. */
    FamilyStoryCard: components['schemas']['StoryCard'] & {
      declineNote: string | null;
      /** @description Hidden from other families until a moderator clears its flagged words. */
      held: boolean;
      /** @description Hidden by reports or by a moderator. */
      hidden: boolean;
      status: components['schemas']['StoryStatus'];
      submittedAt: components['schemas']['Time'] | null;
      updatedAt: components['schemas']['Time'];
      visibility: components['schemas']['Visibility'];
    };
    FinishedPage: string;
    Flag: {
      /**
       * Format: int32
       * @description The code point after them.
       */
      end: number;
      field: components['schemas']['CharacterField'] | null;
      /** @description The cell's key. */
      key: string;
      kind: components['schemas']['FlagKind'];
      /**
       * Format: int32
       * @description The first code point of the flagged words.
       */
      start: number;
    };
    /** @enum {string} */
    FlagKind:
      'bad_word' | 'insult' | 'email' | 'link' | 'phone' | 'username' | 'address' | 'school';
    FoundChild: components['schemas']['Person'] & {
      relation: components['schemas']['Relation'];
    };
    Friend: components['schemas']['Person'] & {
      /** @description Only a parent is told it. */
      handle: string | null;
      /**
       * @description Whether the child's parent has said yes to this friend, whose comments then need only the
       *     friend's own parent.
       */
      parentSaidYes: boolean;
      since: components['schemas']['Time'];
    };
    FriendHandle: {
      handle: components['schemas']['Handle'];
    };
    FriendRequest: {
      createdAt: components['schemas']['Time'];
      /** Format: uuid */
      id: string;
      other: components['schemas']['Person'];
      status: components['schemas']['FriendRequestStatus'];
    };
    /** @enum {string} */
    FriendRequestRule: 'open' | 'ask_first' | 'closed';
    /** @enum {string} */
    FriendRequestStatus: 'awaiting_parent' | 'sent' | 'accepted' | 'rejected' | 'cancelled';
    /** @enum {string} */
    Genre: 'fairy_tale' | 'adventure' | 'mystery' | 'space' | 'animals' | 'funny';
    Handle: string;
    HandleSuggestion: {
      handle: string;
    };
    Health: {
      version: string;
    };
    Illustration: {
      createdAt: components['schemas']['Time'];
      failure: components['schemas']['PictureFailure'] | null;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      pageId: string;
      /** @description Exactly what the engine was told. Null if the word list stopped it, and nothing was sent. */
      sent: string | null;
      source: components['schemas']['PictureSource'] | null;
      status: components['schemas']['PictureStatus'];
      style: components['schemas']['PictureStyle'];
      thumbnailUrl: string | null;
      url: string | null;
    };
    ItemSize: number;
    KnownCopy: {
      /** Format: uuid */
      epoch: string;
      /** Format: int32 */
      version: number;
    };
    Language: string;
    LiveEvent: {
      /** Format: uuid */
      id: string;
      type: components['schemas']['Event'];
    };
    /** @description The art package fills in any part that is left out. */
    Look: {
      extras?: components['schemas']['LookPart'][];
      hair?: components['schemas']['LookPart'];
      hairColor?: components['schemas']['LookPart'];
      kind?: components['schemas']['LookPart'];
      outfit?: components['schemas']['LookPart'];
      skin?: components['schemas']['LookPart'];
    };
    LookPart: string;
    MailedCode: string;
    NewBlock: {
      /** Format: uuid */
      childId: string;
    };
    NewChild: {
      avatarColor: components['schemas']['Color'];
      avatarKind?: components['schemas']['AvatarKind'] | null;
      birthYear: components['schemas']['BirthYear'];
      handle: components['schemas']['Handle'];
      /**
       * Format: uuid
       * @description Only for a profile that a restore lost, so that tablets can send its stories again.
       */
      id?: string | null;
      nickname: components['schemas']['Nickname'];
      switches?: components['schemas']['Switches'] | null;
    };
    NewComment: {
      /** Format: uuid */
      id: string;
      text: components['schemas']['CommentText'];
    };
    NewIllustration: {
      /**
       * Format: uuid
       * @description Made by the app. Repeating it paints nothing more.
       */
      id: string;
      /** Format: uuid */
      pageId: string;
      style: components['schemas']['PictureStyle'];
    };
    NewNonce: {
      nonce: string;
    };
    NewReport: {
      reason: components['schemas']['ReportReason'];
      /** Format: uuid */
      targetId: string;
      targetType: components['schemas']['ReportTarget'];
    };
    /**
     * @description Whose parent decides next.
     * @enum {string}
     */
    NextParent: 'writer' | 'owner';
    Nickname: string;
    PageCount: number;
    PagePicture: components['schemas']['Picture'] & {
      source: components['schemas']['PictureSource'];
    };
    PageText: string;
    ParentDecision: {
      decision: components['schemas']['Decision'];
    };
    ParentName: {
      displayName: components['schemas']['DisplayName'] | null;
    };
    ParentSetup: {
      consent: boolean;
      displayName: components['schemas']['DisplayName'];
      pin: components['schemas']['Pin'];
    };
    ParentToken: {
      token: string;
    };
    Person: {
      avatarColor: string;
      avatarKind: string | null;
      /** Format: uuid */
      id: string;
      nickname: string;
    };
    /** @description The URLs need no header and last five to ten minutes. Their paths never change: cache by path. */
    Picture: {
      /** Format: uuid */
      id: string;
      thumbnailUrl: string;
      url: string;
    };
    /** @enum {string} */
    PictureFailure: 'unsafe' | 'error';
    /** @enum {string} */
    PictureSource: 'ai' | 'art';
    /** @enum {string} */
    PictureStatus: 'generating' | 'ready' | 'failed' | 'discarded';
    /** @enum {string} */
    PictureStyle: 'storybook' | 'watercolour' | 'cartoon';
    PicturesUsed: number;
    Pin: string;
    PinEntry: {
      pin: components['schemas']['Pin'];
    };
    PinReset: {
      code: components['schemas']['MailedCode'];
      pin: components['schemas']['Pin'];
    };
    PinResetSteps: {
      /** @description Enough of the address for its owner to recognise it. */
      emailHint: string | null;
      needsSignIn: boolean;
      provider: components['schemas']['Provider'];
    };
    PlayNotification: {
      message: components['schemas']['PubSubMessage'];
    };
    /** @description The body of every refusal (RFC 9457). */
    Problem: {
      code: string;
      /** @description For developers. The app shows its own sentence for the code. */
      detail: string;
      /** @description The request's field that is at fault, such as `nickname` or `look.extras[0]`. */
      field: string | null;
      /** Format: int32 */
      retryAfterSeconds: number | null;
      /** Format: int32 */
      status: number;
    };
    /** @description Free of the family's nicknames and handles, and of contact details. */
    Prompt: {
      cast: components['schemas']['CastMember'][];
      genre: components['schemas']['Genre'];
      /** @description The other three fields as one text. */
      prompt: string;
      text: string;
    };
    PromptPreview: components['schemas']['Prompt'] & {
      lastStyle: components['schemas']['PictureStyle'] | null;
      /** @description The code with which Generate would be refused now. */
      obstacle: string | null;
    };
    /** @enum {string} */
    Provider: 'apple' | 'google' | 'email';
    ProviderAnswer: {
      code?: components['schemas']['ProviderToken'] | null;
      id_token?: components['schemas']['ProviderToken'] | null;
      state: string;
    };
    ProviderProof: {
      authorizationCode: components['schemas']['ProviderToken'] | null;
      idToken: components['schemas']['ProviderToken'];
    };
    ProviderToken: string;
    Providers: {
      /** @description Natively, on iOS. */
      apple: boolean;
      appleInBrowser: boolean;
      email: boolean;
      google: boolean;
    };
    PubSubMessage: {
      data: string;
    };
    PushEnrolment: {
      token: components['schemas']['PushToken'];
    };
    PushToken: string;
    Reactions: {
      /** Format: int32 */
      likeCount: number;
      liked: boolean;
      mayComment: boolean;
      mayLike: boolean;
      /** @description False when the reader's parent, or the author's, has switched comments off. */
      showsComments: boolean;
    };
    ReceiptDelivery: {
      /** @description The App Store's signed transaction, or Play's purchase token. */
      receipt: components['schemas']['StoreReceipt'];
      store: components['schemas']['StoreName'];
    };
    /** @enum {string} */
    Relation: 'stranger' | 'yourself' | 'friend' | 'requested';
    /** @enum {string} */
    ReportReason: 'unkind' | 'scary' | 'private' | 'other';
    /** @enum {string} */
    ReportTarget: 'story' | 'comment' | 'profile' | 'picture';
    /** @enum {string} */
    RequestDirection: 'sent' | 'received';
    ReturnUrl: string;
    Review: {
      /** @description Since the last approval. Null if there was none. */
      changes: components['schemas']['ChangedCell'][] | null;
      /** @description If there are any, sharing the story holds it from other families until a moderator clears it. */
      flags: components['schemas']['Flag'][];
      /** @description Who would read it. Sharing the story says yes to each of them. */
      friends: components['schemas']['Person'][];
      /**
       * @description If so, until a moderator clears it, the story reaches only children whose parent has said
       *     yes to its author.
       */
      hasFreehand: boolean;
      story: components['schemas']['Story'];
      /** Format: uuid */
      submissionId: string;
    };
    SavedWords: {
      /** Format: uuid */
      id: string;
      /** @description The cell that it was meant for. */
      key: string;
      savedAt: components['schemas']['Time'];
      /** @description As it was sent, which may not be valid for the cell. */
      value: unknown;
    };
    SharingSettings: {
      /** @description What children who are not friends can do with each other's stories. */
      explore: components['schemas']['ExploreMode'];
    };
    SignInRequest: {
      authorizationCode?: components['schemas']['ProviderToken'] | null;
      deviceName?: components['schemas']['DeviceName'] | null;
      idToken: components['schemas']['ProviderToken'];
      provider: components['schemas']['Provider'];
    };
    SignedIn: {
      account: components['schemas']['SignedInAccount'];
      token: string;
    };
    SignedInAccount: {
      /** Format: uuid */
      id: string;
      needsSetup: boolean;
    };
    SignedInDevice: {
      /** Format: uuid */
      id: string;
      isThisDevice: boolean;
      name: components['schemas']['DeviceName'] | null;
      pushOn: boolean;
      seenAt: components['schemas']['Time'];
    };
    /** @enum {string} */
    StoreName: 'apple' | 'google';
    StoreReceipt: string;
    Story: {
      approvedAt: components['schemas']['Time'] | null;
      author: components['schemas']['Person'];
      characters: components['schemas']['StoryCharacter'][];
      genre: components['schemas']['Genre'];
      /** Format: uuid */
      id: string;
      /** @description A BCP 47 tag. */
      language: string;
      /** Format: int32 */
      likeCount: number;
      pages: components['schemas']['StoryPage'][];
      status: components['schemas']['StoryStatus'];
      theme: components['schemas']['Theme'];
      title: string;
      visibility: components['schemas']['Visibility'];
    };
    StoryCard: components['schemas']['CardFace'] & {
      cover: components['schemas']['Picture'] | null;
      /** Format: int32 */
      likeCount: number;
    };
    StoryCharacter: components['schemas']['Character'] & {
      /** Format: uuid */
      id: string;
    };
    StoryDecision: {
      decision: components['schemas']['Decision'];
      note?: components['schemas']['DeclineNote'] | null;
      /** Format: uuid */
      submissionId: string;
      visibility?: components['schemas']['Visibility'] | null;
    };
    StoryPage: {
      drawing: components['schemas']['Drawing'] | null;
      /** Format: uuid */
      id: string;
      image: components['schemas']['PagePicture'] | null;
      text: string;
    };
    /** @enum {string} */
    StoryStatus: 'draft' | 'pending' | 'approved';
    SubmitRequest: {
      /** Format: uuid */
      requestId: string;
    };
    Subscription: {
      endsAt: components['schemas']['Time'] | null;
      /** @description The store could not take the payment, and keeps premium going while it tries again. */
      paymentProblem: boolean;
      renewsAt: components['schemas']['Time'] | null;
      status: components['schemas']['SubscriptionStatus'];
      store: components['schemas']['StoreName'] | null;
      trialEndsAt: components['schemas']['Time'] | null;
    };
    SubscriptionOffer: {
      checkoutUrl: string | null;
      productIds: string[];
    };
    /** @enum {string} */
    SubscriptionStatus: 'none' | 'trial' | 'active' | 'expired';
    /** @description What is left out stays as it is. A new child starts with everything on. */
    Switches: {
      commentsOn?: boolean | null;
      exploreOn?: boolean | null;
      friendRequests?: components['schemas']['FriendRequestRule'] | null;
      picturesOn?: boolean | null;
    };
    SyncReply: components['schemas']['DraftReply'] & {
      /** @description The drawings left out of `cells`, because they are as in the `known` copy. */
      leftOut: string[];
      /** @description The cells where a value was refused, or overwritten unseen. Any words are in saved words. */
      setAside: string[];
    };
    SyncRequest: {
      /**
       * Format: uuid
       * @description A batch that has been seen before changes nothing.
       */
      batchId: string;
      changes: {
        [key: string]: components['schemas']['CellChange'];
      };
      /** @description Makes the story if the server does not have it. */
      create?: boolean | null;
      known?: components['schemas']['KnownCopy'] | null;
      /**
       * Format: uuid
       * @description The `submissionId` of the approved story that the child chose to edit.
       */
      reopen?: string | null;
      /** @description Values that the server lost in a restore. They go straight to saved words. */
      rescue?: {
        [key: string]: unknown;
      };
    };
    TakeBackRequest: {
      /** Format: uuid */
      submissionId: string;
    };
    /** @enum {string} */
    Theme: 'friendship' | 'courage' | 'magic' | 'nature' | 'family' | 'discovery';
    /** Format: date-time */
    Time: string;
    Title: string;
    /**
     * @description Who reads an approved story, from the narrowest audience to the widest.
     * @enum {string}
     */
    Visibility: 'family' | 'friends' | 'everyone';
    WaitingFriendRequest: {
      /** @description The parent's own child. */
      child: components['schemas']['Person'];
      createdAt: components['schemas']['Time'];
      direction: components['schemas']['RequestDirection'];
      /** Format: uuid */
      id: string;
      other: components['schemas']['Person'];
      otherHandle: string;
      /** @description A received request is `accepted` if the child has already said yes. */
      status: components['schemas']['FriendRequestStatus'];
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
