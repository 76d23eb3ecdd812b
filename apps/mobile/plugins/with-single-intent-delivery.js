const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = '    super.onCreate(null)';
const RESET_INTENT = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
`;

/**
 * Android repeats the launch intent when it recreates an activity or reopens it from Recents, which would deliver the
 * same share, file or link again. JavaScript cannot tell the two apart, so the activity drops the repeated intent.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(RESET_INTENT)) return mod;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity.kt has no line "${ANCHOR.trim()}"`);
    mod.modResults.contents = contents.replace(ANCHOR, `${RESET_INTENT}${ANCHOR}`);
    return mod;
  });
