/** Jest does not compile CSS. `setupPhone.js` supplies the theme variables instead. */
module.exports = { process: () => ({ code: '' }) };
