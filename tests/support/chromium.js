const { execFileSync } = require('node:child_process');

const onPath = name => execFileSync('which', [name], { encoding: 'utf8' }).trim();

exports.launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium'),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};

exports.PHONE = { viewport: { width: 360, height: 640 }, locale: 'en-US' };
