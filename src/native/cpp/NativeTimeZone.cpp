#include <ReactCommon/CxxTurboModuleUtils.h>
#include <StepmintSpecsJSI.h>
#include <jsi/hermes-interfaces.h>

namespace facebook::react {

/** Hermes caches the time zone, and React Native does not tell it about a change. */
class NativeTimeZone : public NativeTimeZoneCxxSpec<NativeTimeZone> {
 public:
  explicit NativeTimeZone(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeTimeZoneCxxSpec(std::move(jsInvoker)) {}

  void resetCache(jsi::Runtime& runtime) {
    if (auto* hermesRuntime = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      hermesRuntime->resetTimezoneCache();
    }
  }
};

/** Runs when the app's binary is loaded, on both platforms. */
__attribute__((constructor)) static void registerTimeZoneModule() {
  registerCxxModuleToGlobalModuleMap(
      std::string(NativeTimeZone::kModuleName), [](std::shared_ptr<CallInvoker> jsInvoker) {
        return std::make_shared<NativeTimeZone>(std::move(jsInvoker));
      });
}

} // namespace facebook::react
