import {execFileSync} from 'node:child_process';
import {TurboModuleRegistry} from 'react-native';
import {getApiUrl} from '../../src/services/native/getApiUrl';

afterEach(() => jest.restoreAllMocks());

describe('a release build', () => {
  // Babel reads its configuration once per process, so each case needs its own.
  function compileRelease(apiUrl) {
    const script = `require('@babel/core').transformSync('use(process.env.API_URL)', {filename: 'index.js'}).code`;
    return execFileSync(process.execPath, ['--print', script], {
      env: {BABEL_ENV: 'production', API_URL: apiUrl},
      encoding: 'utf8',
      stdio: 'pipe',
    }).trim();
  }

  test('inlines an HTTPS address', () => {
    expect(compileRelease('https://api.example.com')).toBe(
      'use("https://api.example.com");',
    );
  });

  test.each([undefined, ''])('fails when API_URL is %p', apiUrl => {
    expect(() => compileRelease(apiUrl)).toThrow('API_URL is not set');
  });

  test.each(['http://api.example.com', 'api.example.com', 'https://'])(
    'fails when API_URL is %p',
    apiUrl => {
      expect(() => compileRelease(apiUrl)).toThrow(
        `API_URL must be an https:// URL in a release build, but is "${apiUrl}"`,
      );
    },
  );
});

describe('getApiUrl', () => {
  function mockBundleHost(host) {
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
      getConstants: () => ({
        scriptURL: `http://${host}:8081/index.bundle?platform=android`,
      }),
    });
  }

  test('returns the configured address', () => {
    expect(getApiUrl({apiUrl: 'https://api.example.com'})).toBe(
      'https://api.example.com',
    );
  });

  test.each(['localhost', '10.0.2.2', '192.168.0.12'])(
    'defaults to port 8080 of the bundle host %s',
    host => {
      mockBundleHost(host);

      expect(getApiUrl({})).toBe(`http://${host}:8080`);
    },
  );

  test('follows the dev server to another port', () => {
    mockBundleHost('localhost');

    expect(getApiUrl({devServerPort: '9000'})).toBe('http://localhost:9000');
  });
});
