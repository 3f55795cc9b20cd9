export const consoleMailer = {
  async sendMail({ to, text }) {
    const [firstLine] = text.split('\n');
    console.info(`Mail to ${to}: ${firstLine}`);
  },
};
