// No `dark:` class is used. With the default, NativeWind throws when the dev server's styles arrive.
module.exports = { ...require('../tailwind.config'), darkMode: 'class' };
