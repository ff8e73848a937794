/** The environment variables whose values Babel writes into the phone's bundle. The ports are for dev/index.js. */
module.exports = ['LEDGERSPAN_API_URL', 'API_PORT', 'MAIL_WEB_PORT'];
