// Nothing here is compiled: these checks hold the projects and the JavaScript to the same names.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { version } from '../../package.json';
import { SOUNDS } from '../../src/contexts/platform/alerts/notification';
import { synthesize, toneOf, TONES } from '../../src/contexts/platform/cues/tones';
import { CUES, LANGUAGES } from '../../src/redux/records/vocabulary';
import PRESENCE from '../model/timer/presence.json';

const SCHEME = 'filmexposure';
const APP_ID = 'app.filmexposure';

const inProject = file => path.join(__dirname, '../..', file);
const read = file => readFileSync(inProject(file), 'utf8');
const filesIn = (folder, pattern) =>
  readdirSync(inProject(folder), { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => `${folder}/${name}`);
const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]).sort();

const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => ['uses-permission', 'intent-filter', 'exclude'].includes(name),
  }).parse(read(file), true);

const FONTS = filesIn('assets/fonts', /\.ttf$/);
const SOUND_FILES = filesIn('assets/sounds/raw', /\.wav$/);

const calledMethods = system =>
  captures(
    read(`src/contexts/platform/alerts/system.${system}.js`),
    /NativeModules\.ExposureAlerts\.(\w+)/g,
  );

test('every XML file is well formed', () => {
  const files = [
    ...filesIn('android/app/src', /\.xml$/),
    ...filesIn('ios/FilmExposure', /\.(plist|entitlements|storyboard|xcprivacy)$/),
    ...filesIn('ios/FilmExposureWidget', /\.plist$/),
  ];
  for (const file of files) expect(() => readXml(file)).not.toThrow();
});

describe('sounds', () => {
  test('every cue and alarm has one', () => {
    const used = new Set([...CUES.map(toneOf), ...Object.values(SOUNDS)]);
    expect(new Set(SOUND_FILES.map(file => path.basename(file, '.wav')))).toEqual(used);
  });

  test.each(Object.keys(TONES))('%s.wav is what the script writes', tone => {
    const HEADER_BYTES = 44;
    const stored = readFileSync(inProject(`assets/sounds/raw/${tone}.wav`)).subarray(HEADER_BYTES);
    const samples = synthesize(tone);
    expect(stored).toHaveLength(samples.length * 2);
    const differs = (sample, at) => Math.abs(stored.readInt16LE(at * 2) - sample * 32767) > 1;
    expect(samples.some(differs)).toBe(false);
  });
});

describe('iOS', () => {
  const { objects, rootObject } = parseProject(read('ios/FilmExposure.xcodeproj/project.pbxproj'));
  const project = objects[rootObject];
  const [app, widget] = project.targets.map(id => objects[id]);

  const paths = new Map();
  (function walk(id, folder) {
    const here = path.join(folder, objects[id].path ?? '');
    paths.set(id, here);
    objects[id].children?.forEach(child => walk(child, here));
  })(project.mainGroup, 'ios');

  const phaseOf = (target, isa) =>
    target.buildPhases.map(id => objects[id]).find(p => p.isa === isa);
  const filesOf = (target, isa) =>
    phaseOf(target, isa).files.map(id => paths.get(objects[id].fileRef));
  const settingsOf = target =>
    objects[target.buildConfigurationList].buildConfigurations.map(id => objects[id].buildSettings);
  const plistOf = (target, setting) => {
    const [debug, release] = settingsOf(target);
    expect(release[setting]).toBe(debug[setting]);
    return plist.parse(read(`ios/${release[setting]}`));
  };

  test('every id in the project names an object', () => {
    const ids = captures(JSON.stringify(objects), /"([0-9A-F]{24})"/g);
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  test('the widget is built before the app and embedded in it', () => {
    expect(widget.productType).toBe('com.apple.product-type.app-extension');
    expect(app.dependencies.map(id => objects[objects[id].target])).toEqual([widget]);
    const PLUG_INS = 13;
    const embed = phaseOf(app, 'PBXCopyFilesBuildPhase');
    expect(embed.dstSubfolderSpec).toBe(PLUG_INS);
    expect(embed.files.map(id => objects[id].fileRef)).toEqual([widget.productReference]);
    expect(plistOf(widget, 'INFOPLIST_FILE').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('app and widget share a version and a bundle id prefix', () => {
    const both = id =>
      Array(2).fill({
        PRODUCT_BUNDLE_IDENTIFIER: id,
        MARKETING_VERSION: version,
        CURRENT_PROJECT_VERSION: settingsOf(app)[0].CURRENT_PROJECT_VERSION,
      });
    expect(settingsOf(app)).toMatchObject(both(APP_ID));
    expect(settingsOf(widget)).toMatchObject(both(`${APP_ID}.widget`));
  });

  test('each source is in its target, and the attributes are in both', () => {
    const sources = target => filesOf(target, 'PBXSourcesBuildPhase').sort();
    expect(sources(widget)).toEqual(filesIn('ios/FilmExposureWidget', /\.swift$/).sort());
    expect(sources(app)).toEqual([
      ...filesIn('ios/FilmExposure', /\.(swift|m)$/).sort(),
      'ios/FilmExposureWidget/ExposureAttributes.swift',
    ]);
  });

  test('fonts and sounds are bundled from assets', () => {
    const resources = filesOf(app, 'PBXResourcesBuildPhase');
    expect(resources).toEqual(expect.arrayContaining([...FONTS, ...SOUND_FILES]));
    expect(resources.filter(file => !existsSync(inProject(file)))).toEqual([]);
    expect(plistOf(app, 'INFOPLIST_FILE').UIAppFonts).toEqual([
      ...FONTS.map(file => path.basename(file)),
      'MaterialDesignIcons.ttf',
    ]);
  });

  test('the alarm is time-sensitive, and entitled to be', () => {
    expect(read('ios/FilmExposure/ExposureAlerts.swift')).toContain('= .timeSensitive');
    expect(plistOf(app, 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('Live Activities, backup and the languages are on, and no private data is asked for', () => {
    const info = plistOf(app, 'INFOPLIST_FILE');
    expect(info).toMatchObject({
      NSSupportsLiveActivities: true,
      RCTAsyncStorageExcludeFromBackup: false,
      CFBundleLocalizations: LANGUAGES,
    });
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('the link in the widget reaches JavaScript', () => {
    expect(read('ios/FilmExposureWidget/ExposureWidget.swift')).toContain(`"${SCHEME}://timer/`);
    expect(plistOf(app, 'INFOPLIST_FILE').CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [SCHEME] },
    ]);
    expect(read('ios/FilmExposure/AppDelegate.swift')).toContain('RCTLinkingManager.application(');
  });

  test('JavaScript, Objective-C and Swift name the same methods', () => {
    const swift = read('ios/FilmExposure/ExposureAlerts.swift');
    const bridge = read('ios/FilmExposure/ExposureAlerts.m');
    const selectors = captures(bridge, /RCT_EXTERN_METHOD\((.*?)\)\n\n/gs).map(declaration =>
      declaration.match(/\w+:/g).join(''),
    );
    expect(captures(swift, /@objc\((\w+:[\w:]*)\)/g)).toEqual(selectors);
    expect(selectors.map(selector => selector.split(':')[0])).toEqual(calledMethods('ios'));
    expect(swift).toContain('@objc(ExposureAlerts)');
    expect(bridge).toContain('RCT_EXTERN_MODULE(ExposureAlerts,');
  });

  test('the Live Activity decodes the fields that JavaScript sends', () => {
    const { channelName, ...sent } = PRESENCE;
    const swift = read('ios/FilmExposureWidget/ExposureAttributes.swift');
    const [state] = captures(swift, /struct ContentState(.*?)}/gs);
    expect(captures(state, /let (\w+):/g)).toEqual(Object.keys(sent).sort());
  });

  test('alarms are marked with the key that the notification library looks for', () => {
    const imported = read('src/contexts/platform/alerts/notifee.js').match(/from '(.+)'/)[1];
    const [key] = captures(read('ios/FilmExposure/ExposureAlerts.swift'), /userInfo = \[(".+?")/g);
    expect(read(`node_modules/${imported}/ios/NotifeeCore/NotifeeCoreUtil.h`)).toContain(
      `kNotifeeUserInfoNotification = @${key}`,
    );
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
  const { application } = manifest;
  const gradle = read('android/app/build.gradle');
  const kotlin = name => read(`${MAIN}/java/app/filmexposure/${name}.kt`);
  const permissionsIn = file =>
    readXml(file).manifest['uses-permission']?.map(({ name }) => name.split('.').pop()) ?? [];

  test('a release has the permissions of an alarm, and none for network or storage', () => {
    const RELEASE = 'android/app/src/release/AndroidManifest.xml';
    for (const { node } of readXml(RELEASE).manifest['uses-permission'])
      expect(node).toBe('remove');
    const { dependencies, devDependencies } = require('../../package.json');
    const declared = Object.keys({ ...dependencies, ...devDependencies })
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(file => existsSync(inProject(file)))
      .concat(`${MAIN}/AndroidManifest.xml`)
      .flatMap(permissionsIn);
    const removed = permissionsIn(RELEASE);
    expect([...new Set(declared)].filter(name => !removed.includes(name)).sort()).toEqual([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('every resource that is named exists', () => {
    const resources = filesIn(`${MAIN}/res`, /\./).map(file =>
      file.replace(/^.*\/res\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2'),
    );
    const [smallIcon] = captures(
      read('src/contexts/platform/alerts/system.android.js'),
      /smallIcon: '(\w+)'/g,
    );
    const named = filesIn(MAIN, /\.xml$/).flatMap(file =>
      captures(read(file), /"@((?:xml|mipmap)\/\w+)"/g),
    );
    expect(resources).toEqual(expect.arrayContaining([...named, `drawable/${smallIcon}`]));
  });

  test('backup is on, without the armed alarms', () => {
    expect(application.allowBackup).toBe('true');
    const rulesIn = attribute => readXml(`${MAIN}/res/${application[attribute].slice(1)}.xml`);
    const newer = rulesIn('dataExtractionRules')['data-extraction-rules'];
    const older = rulesIn('fullBackupContent')['full-backup-content'];
    for (const { exclude } of [older, newer['cloud-backup'], newer['device-transfer']]) {
      expect(exclude).toContainEqual({ domain: 'database', path: 'notifee_core_database' });
    }
  });

  test('the link, the languages, the version and the room for history are declared', () => {
    expect(application.activity['intent-filter'].map(({ data }) => data)).toContainEqual({
      scheme: SCHEME,
      host: 'timer',
    });
    const { locale } = readXml(`${MAIN}/res/xml/locales_config.xml`)['locale-config'];
    expect(locale.map(({ name }) => name)).toEqual(LANGUAGES);
    expect(gradle).toContain(`applicationId "${APP_ID}"`);
    expect(gradle).toContain(`versionName "${version}"`);
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=\d{3,}$/m);
  });

  test('fonts and sounds are bundled from assets', () => {
    expect(captures(gradle, /"\.\.\/\.\.\/(assets\/\w+)"/g)).toEqual([
      'assets/fonts',
      'assets/sounds',
    ]);
  });

  test('JavaScript and Kotlin name the same methods, in a module that is registered', () => {
    const module = kotlin('ExposureAlertsModule');
    expect(captures(module, /@ReactMethod\s+fun (\w+)/g)).toEqual(calledMethods('android'));
    expect(module).toContain('NAME = "ExposureAlerts"');
    expect(module).toContain('USAGE_ALARM');
    expect(kotlin('MainApplication')).toContain('add(ExposureAlertsPackage())');
  });
});
