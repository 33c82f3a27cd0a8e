const { name, slug, version, backgroundColor } = require('../app.json').expo;

module.exports = { name, slug, version, backgroundColor, platforms: ['web'] };
