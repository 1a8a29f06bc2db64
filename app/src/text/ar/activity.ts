export const activity = {
  title: "السجل",
  emptyTitle: "لا شيء في السجل بعد",
  emptyMessage: "يظهر هنا كل تشغيل وإطفاء وسببه، وكل انقطاع في الاتصال.",
  today: "اليوم",
  stripTime: "الأوقات بتوقيت المشترك",
  loadOlder: "عرض الأقدم",
  sources: {
    manual: "من التطبيق",
    allOff: "من «إطفاء الكل» في «{{name}}»",
    mode: "من الوضع «{{name}}»",
    schedule: "من جدول الساعة {{name}}",
    timer: "من مؤقّت",
  },
  statuses: {
    pending: "بانتظار التأكيد",
    acked: "تم التأكيد خلال {{seconds}} ثانية",
    failed: "رفضه المشترك",
    timeout: "انتهت المهلة دون تأكيد",
  },
  changedAtStrip: "من المشترك نفسه، كالضغط على زرّه",
  changedWhileAway: {
    on: "وُجد المنفذ «{{name}}» يعمل",
    off: "وُجد المنفذ «{{name}}» مطفأً",
    detail: "تغيّرت حالته أثناء انقطاع الاتصال، وقد يكون السبب انقطاع الكهرباء",
  },
  wentOffline: "انقطع اتصال المشترك",
  cameOnline: "عاد اتصال المشترك",
} as const;
